import { formatTimeCode } from '@sitereel/contract'
import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FocusedStatusBar, Header, Text } from '../../../components/ui/index.js'
import { radii, spacing, useStyles, useTheme } from '../../../theme/index.js'

const MIN_HEIGHT = 72
const MAX_HEIGHT = 186

/** A frame of the video behind the status bar and Close. It yields its height to the content below it. */
export function VideoBackdrop ({ source, durationS }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()
  const duration = (
    <View style={styles.duration}>
      <Text variant='label' color='onMedia' isTabular>{formatTimeCode(durationS)}</Text>
    </View>
  )

  return (
    <View style={[styles.backdrop, { paddingTop: top, minHeight: top + MIN_HEIGHT, maxHeight: top + MAX_HEIGHT }]}>
      <FocusedStatusBar style='light' />
      <View aria-hidden style={styles.frame}>
        <Image source={source} contentFit='cover' style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[colors.backdrop, 'transparent']} style={{ height: top + MIN_HEIGHT }} />
      </View>
      <Header leading='close' variant='media' trailing={duration} />
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  backdrop: { flexGrow: 1 },
  frame: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.sheet, backgroundColor: colors.brand },
  duration: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  }
})
