import { StyleSheet, View } from 'react-native'
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '../../theme/index.js'
import { navigateBack } from '../../utils/navigateBack.js'
import { IconButton } from './IconButton.js'
import { Text } from './Text.js'

const LEADING_BUTTON_PROPS = {
  back: { icon: 'chevron-back', accessibilityLabel: 'Back' },
  close: { icon: 'close', accessibilityLabel: 'Close' }
}
const TITLE_COLOR_BY_VARIANT = { muted: 'text', media: 'onMedia', brand: 'onBrand' }

export function Header ({ title, leading = 'back', trailing, variant = 'muted' }) {
  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTON_PROPS[leading]} variant={variant} onPress={navigateBack} />
      {title && (
        <Text
          role='heading'
          variant='headline'
          color={TITLE_COLOR_BY_VARIANT[variant]}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm
  },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' }
})
