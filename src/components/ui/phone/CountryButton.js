import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, useStyles } from '../../../theme/index.js'
import { playSelectionHaptic } from '../../../utils/haptics.js'
import { Icon } from '../Icon.js'
import { PressableScale } from '../PressableScale.js'
import { Text } from '../Text.js'
import { getCountry } from './countries.js'
import { CountryPicker } from './CountryPicker.js'

// Larger text would leave no width for the number beside it.
const MAX_FONT_SCALE = 1.3

/** Shows the flag and calling code of `countryCode`, and opens the picker. */
export function CountryButton ({ countryCode, onChange }) {
  const styles = useStyles(createStyles)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { name, flag, callingCode } = getCountry(countryCode)

  function selectCountry (code) {
    playSelectionHaptic()
    setIsPickerOpen(false)
    onChange(code)
  }

  return (
    <>
      <PressableScale
        aria-label={`Country code: ${name} ${callingCode}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text variant='title2' maxFontSizeMultiplier={MAX_FONT_SCALE}>{flag}</Text>
        <Text variant='headline' maxFontSizeMultiplier={MAX_FONT_SCALE}>{callingCode}</Text>
        <Icon name='chevron-down' size={16} color='textSecondary' />
      </PressableScale>
      <View style={styles.divider} />
      <CountryPicker
        isOpen={isPickerOpen}
        selectedCode={countryCode}
        onSelect={selectCountry}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.labelGap },
  divider: { width: 1, height: spacing.xxxl, backgroundColor: colors.border }
})
