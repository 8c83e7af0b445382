import { StyleSheet } from 'react-native'
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing, useTheme } from '../../theme/index.js'
import { Icon } from './Icon.js'
import { PressableScale } from './PressableScale.js'
import { Spinner } from './Spinner.js'
import { Text } from './Text.js'

const TOKENS_BY_VARIANT = {
  primary: { foreground: 'onAccent', background: 'accent', pressedBackground: 'accentPressed' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  outline: { foreground: 'text', background: 'surface', border: 'borderStrong' },
  plain: { foreground: 'accentText' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  destructive: { foreground: 'onDangerSolid', background: 'dangerSolid' },
  warning: { foreground: 'surface', background: 'warning' }
}
const DISABLED_TOKENS = { foreground: 'textSecondary', background: 'surfaceMuted' }

export function Button ({ label, icon, variant = 'primary', isCompact, isLoading, isDisabled, style, ...otherProps }) {
  const { colors, maxFontScale = MAX_CONTROL_FONT_SCALE } = useTheme()
  const tokens = isDisabled ? DISABLED_TOKENS : TOKENS_BY_VARIANT[variant]

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: colors[tokens.background] },
        tokens.border && { borderWidth: 1, borderColor: colors[tokens.border] },
        style
      ]}
      pressedStyle={tokens.pressedBackground && { backgroundColor: colors[tokens.pressedBackground] }}
      {...otherProps}
    >
      {isLoading && <Spinner aria-hidden color={tokens.foreground} />}
      {!isLoading && icon && <Icon name={icon} size={21} color={tokens.foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'headline'}
        color={tokens.foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button
  },
  compactButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: radii.field },
  label: { flexShrink: 1, textAlign: 'center' }
})
