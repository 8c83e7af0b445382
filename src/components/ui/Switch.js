import { Switch as NativeSwitch } from 'react-native'
import { spacing, useTheme } from '../../theme/index.js'

export function Switch (switchProps) {
  const { colors } = useTheme()

  return (
    <NativeSwitch
      hitSlop={spacing.md}
      trackColor={{ false: colors.borderStrong, true: colors.accent }}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.onBrand}
      activeThumbColor={colors.onBrand}
      {...switchProps}
    />
  )
}
