import { StyleSheet } from 'react-native'
import { radii, sizes, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'

const ICON_SIZE_RATIO = 0.46
const TOKENS_BY_VARIANT = {
  muted: { foreground: 'text', background: 'surfaceMuted' },
  media: { foreground: 'onMedia', background: 'mediaScrim' },
  brand: { foreground: 'onBrand', background: 'onBrandFill' },
  warning: { foreground: 'surface', background: 'warning' }
}

export function IconButton ({ icon, accessibilityLabel, variant = 'muted', size = sizes.touchTarget, ...otherProps }) {
  const { colors } = useTheme()
  const { foreground, background } = TOKENS_BY_VARIANT[variant]

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
      {...otherProps}
    >
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full }
})
