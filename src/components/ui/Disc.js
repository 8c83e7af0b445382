import { StyleSheet, View } from 'react-native'
import { radii, useTheme } from '../../theme/index.js'

/** A decorative circle of diameter `size`, filled with the `color` token, that centers its children. */
export function Disc ({ size, color, style, children }) {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: colors[color] }, style]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full }
})
