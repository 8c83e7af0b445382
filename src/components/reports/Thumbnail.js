import { formatTimeCode } from '@sitereel/contract'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from '../ui/index.js'
import { radii, spacing, useStyles } from '../../theme/index.js'

export const THUMBNAIL_SIZE = 70

/** `icon` shows without a `source`, and until the image loads. */
export function Thumbnail ({ source, durationS, icon = 'videocam-outline' }) {
  const styles = useStyles(createStyles)
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name={icon} size={26} color='textSecondary' />
      {source && <Image source={source} contentFit='cover' style={StyleSheet.absoluteFill} />}
      {durationS > 0 && (
        <View style={styles.duration}>
          <Text variant='tabLabel' color='onMedia' isTabular maxFontSizeMultiplier={1.3}>
            {formatTimeCode(durationS)}
          </Text>
        </View>
      )}
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted
  },
  duration: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: spacing.sm,
    backgroundColor: colors.mediaScrim
  }
})
