import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '../../theme/index.js'

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.2

/** Lays buttons out side by side at equal width, or stacked when the system text is large. */
export function ButtonRow ({ children }) {
  const { fontScale } = useWindowDimensions()
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <View style={styles.stack}>{children}</View>

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.buttonGap },
  row: { flexDirection: 'row', gap: spacing.buttonGap },
  cell: { flex: 1 }
})
