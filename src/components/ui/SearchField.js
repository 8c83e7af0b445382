import { StyleSheet, TextInput, View } from 'react-native'
import { radii, sizes, useStyles } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'
import { useInputProps } from './useInputProps.js'

export function SearchField ({ value, onChangeText, placeholder }) {
  const styles = useStyles(createStyles)
  const inputProps = useInputProps()

  return (
    <View style={styles.field}>
      <Icon name='search' color='textSecondary' />
      <TextInput
        {...inputProps}
        role='searchbox'
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
      />
      {value !== '' && (
        <PressableScale aria-label='Clear text' onPress={() => onChangeText('')} style={styles.clearButton}>
          <Icon name='close-circle' color='textSecondary' />
        </PressableScale>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted
  },
  clearButton: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' }
})
