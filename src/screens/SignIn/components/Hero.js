import { StyleSheet, View } from 'react-native'
import { BrandMark, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'
import { SceneCards } from './SceneCards.js'

export function Hero () {
  return (
    <View style={styles.hero}>
      <View style={styles.wordmark}>
        <BrandMark size={32} />
        <Text variant='title2' color='onBrand'>Sitereel</Text>
      </View>
      <SceneCards />
      <Text role='heading' variant='display' color='onBrand'>{'Film it on site.\nSend it as proof.'}</Text>
      <Text color='onBrandMuted'>Video reports with the time, the place and your name on them.</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm, padding: spacing.xxl, paddingTop: spacing.lg },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
})
