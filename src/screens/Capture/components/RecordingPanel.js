import { MAX_RECORDING_DURATION_S } from '@sitereel/contract'
import { useAtomValue } from 'jotai'
import { useEffect } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Icon, Text } from '../../../components/ui/index.js'
import { useUploadProgress } from '../../../hooks/useUploadProgress.js'
import { isOnlineAtom, isServerReachableAtom } from '../../../state.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { playWarningHaptic } from '../../../utils/haptics.js'
import { recordingProgressAtom } from '../atoms.js'
import { useIsCompact } from '../hooks/useIsCompact.js'
import { describeRecording, formatTimer, LIMIT_WARNING_S } from '../recorder/describeRecording.js'
import { LocationBadge } from './LocationBadge.js'
import { RecordingBadge } from './RecordingBadge.js'
import { RecordingTimeline } from './RecordingTimeline.js'

export function RecordingPanel ({ reportId, mode }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()
  const { durationS, fileSizeBytes } = useAtomValue(recordingProgressAtom)
  const uploadedBytes = useUploadProgress(reportId)?.uploadedBytes ?? 0
  const isOnline = useAtomValue(isOnlineAtom)
  const isServerReachable = useAtomValue(isServerReachableAtom)
  const { isLive, isNearLimit, uploadedDurationS, status } =
    describeRecording({ mode, durationS, fileSizeBytes, uploadedBytes, isConnected: isOnline && isServerReachable })

  useEffect(() => {
    if (!isNearLimit) return
    playWarningHaptic()
    AccessibilityInfo.announceForAccessibility(`${LIMIT_WARNING_S} seconds left`)
  }, [isNearLimit])

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <RecordingBadge label={isLive ? 'LIVE' : 'REC'} />
        <View accessible role='timer' style={styles.timer}>
          <Text variant='title1' color={isNearLimit ? 'warning' : 'onMedia'} isTabular>{formatTimer(durationS)}</Text>
          <Text color='onMediaMuted' isTabular> / {formatTimer(MAX_RECORDING_DURATION_S)}</Text>
        </View>
        <LocationBadge style={styles.location} />
      </View>
      <RecordingTimeline durationS={durationS} uploadedDurationS={uploadedDurationS} isNearLimit={isNearLimit} />
      <View style={styles.row}>
        <Icon name={status.icon} size={18} color='onMedia' />
        <Text variant='label' color='onMedia' isTabular style={styles.statusText}>{status.text}</Text>
        {!isCompact && <Text variant='subhead' color='onMediaMuted' isTabular>{status.sizeText}</Text>}
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  panel: {
    gap: spacing.buttonGap,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.mediaScrim
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  timer: { flexGrow: 1, flexDirection: 'row', alignItems: 'baseline' },
  location: { gap: 2, minHeight: 0, paddingHorizontal: 0, backgroundColor: 'transparent' },
  statusText: { flex: 1 }
})
