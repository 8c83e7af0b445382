import { useAtomValue } from 'jotai'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'
import { queueItemsAtom } from '../../state.js'
import { durations, floatingShadow, radii, useStyles } from '../../theme/index.js'
import { FailureSummary } from './FailureSummary.js'
import { ProgressSummary } from './ProgressSummary.js'

const ENTERING_ANIMATION = FadeIn.duration(durations.enter)
const EXITING_ANIMATION = FadeOut.duration(durations.exit)

/** Shows the running upload, or else the failed reports. Renders nothing when there is neither. */
export function UploadBanner ({ style }) {
  const styles = useStyles(createStyles)
  const items = useAtomValue(queueItemsAtom)
  const listItems = (state) => items.filter((item) => item.state === state)
  const startedItems = [...listItems('processing'), ...listItems('uploading')]
  const queuedItems = listItems('queued')
  const failedItems = listItems('failed')
  if (startedItems.length === 0 && failedItems.length === 0) return null

  return (
    <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION} style={[styles.banner, style]}>
      {startedItems.length === 0 && <FailureSummary items={failedItems} />}
      {startedItems.length > 0 && (
        <ProgressSummary
          item={startedItems.at(-1)}
          position={startedItems.length}
          itemCount={startedItems.length + queuedItems.length}
        />
      )}
    </Animated.View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  banner: { borderRadius: radii.button, backgroundColor: colors.brand, boxShadow: floatingShadow }
})
