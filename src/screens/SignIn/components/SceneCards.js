import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import boilerScene from '../../../../assets/scenes/boiler.webp'
import roofScene from '../../../../assets/scenes/roof.webp'
import warehouseScene from '../../../../assets/scenes/warehouse.webp'
import { Badge } from '../../../components/ui/index.js'
import { radii, ThemeProvider, useStyles } from '../../../theme/index.js'

const ARTWORK_SIZE = { width: 342, height: 224 }
const MIN_SCALE = 0.4
const MAX_SCALE = 1.2
const OUTLINE_WIDTH = 4

/** Three report thumbnails, scaled to the free space and hidden when too little is left. */
export function SceneCards () {
  const styles = useStyles(createStyles)
  const [scale, setScale] = useState(0)

  function updateScale ({ nativeEvent: { layout } }) {
    setScale(Math.min(layout.width / ARTWORK_SIZE.width, layout.height / ARTWORK_SIZE.height, MAX_SCALE))
  }

  return (
    <View aria-hidden onLayout={updateScale} style={styles.container}>
      {scale >= MIN_SCALE && (
        <View style={[styles.artwork, { transform: [{ scale }] }]}>
          <Image source={warehouseScene} style={[styles.sideCard, styles.leftCard]} />
          <Image source={boilerScene} style={[styles.sideCard, styles.rightCard]} />
          <View style={styles.outline}>
            <Image source={roofScene} style={styles.centerCard} />
            <ThemeProvider scheme='light' maxFontScale={1}>
              <Badge tone='success' icon='checkmark-circle' label='Sent' style={styles.badge} />
            </ThemeProvider>
          </View>
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  artwork: { ...ARTWORK_SIZE, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  sideCard: { position: 'absolute', top: 50, width: 116, height: 148, borderRadius: radii.card },
  leftCard: { left: 8, transform: [{ rotate: '-8deg' }] },
  rightCard: { right: 8, transform: [{ rotate: '8deg' }] },
  outline: { padding: OUTLINE_WIDTH, borderRadius: radii.card + OUTLINE_WIDTH, backgroundColor: colors.brand },
  centerCard: { width: 148, height: 192, borderRadius: radii.card },
  badge: { position: 'absolute', left: 14, bottom: 14 }
})
