import { MAX_RECORDING_DURATION_S } from '@sitereel/contract'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '../../../components/ui/index.js'

const BAR_HEIGHT = 6

/** The recorded part of the time limit, with the uploaded part on top. The panel states both in text. */
export function RecordingTimeline ({ durationS, uploadedDurationS, isNearLimit }) {
  return (
    <View aria-hidden>
      <ProgressBar
        progress={durationS / MAX_RECORDING_DURATION_S}
        color={isNearLimit ? 'warning' : 'onMedia'}
        trackColor='onBrandFill'
        height={BAR_HEIGHT}
      />
      {!isNearLimit && (
        <ProgressBar
          progress={uploadedDurationS / MAX_RECORDING_DURATION_S}
          color='accent'
          trackColor='onBrandFill'
          height={BAR_HEIGHT}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}
