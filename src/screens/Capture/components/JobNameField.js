import { MAX_JOB_NAME_LENGTH } from '@sitereel/contract'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Icon, useInputProps } from '../../../components/ui/index.js'
import { radii, spacing, typography, useStyles, useTheme } from '../../../theme/index.js'
import { useIsCompact } from '../hooks/useIsCompact.js'

const ICON_SIZE = 20
const ICON_OFFSET = 14

export function JobNameField ({ value, onChangeText }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const inputProps = useInputProps()
  const isCompact = useIsCompact()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <View style={styles.icon}><Icon name='create-outline' size={ICON_SIZE} color='onMedia' /></View>
      <TextInput
        {...inputProps}
        aria-label='Job name'
        placeholder={isCompact ? 'Job name' : 'Add a job name'}
        placeholderTextColor={colors.onMediaMuted}
        value={value}
        maxLength={MAX_JOB_NAME_LENGTH}
        autoCapitalize='words'
        enterKeyHint='done'
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputProps.style, styles.input, value !== '' && styles.filledInput]}
      />
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  focusedField: { borderColor: colors.onMedia },
  // The input extends under the icon, so that the whole field is one touch target.
  icon: { position: 'absolute', left: ICON_OFFSET, pointerEvents: 'none' },
  input: { paddingLeft: ICON_OFFSET + ICON_SIZE + spacing.sm, paddingRight: spacing.md, color: colors.onMedia },
  filledInput: { fontFamily: typography.headline.fontFamily }
})
