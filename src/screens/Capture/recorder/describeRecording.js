import { formatTimeCode, MAX_RECORDING_DURATION_S } from '@sitereel/contract'
import { formatCount } from '../../../utils/formatCount.js'
import { formatSize, formatSizeProgress } from '../../../utils/formatSizes.js'

export const LIMIT_WARNING_S = 30

/** Formats 134 as '02:14'. */
export function formatTimer (seconds) {
  return formatTimeCode(seconds).padStart('00:00'.length, '0')
}

/** Derives what the recording panel shows from the camera's and the upload's progress. */
export function describeRecording ({ mode, isConnected, durationS, fileSizeBytes, uploadedBytes }) {
  const remainingS = Math.max(0, MAX_RECORDING_DURATION_S - Math.floor(durationS))
  const isNearLimit = remainingS <= LIMIT_WARNING_S
  const isLive = mode === 'live' && isConnected
  const uploadedDurationS = isLive && fileSizeBytes > 0 ? durationS * uploadedBytes / fileSizeBytes : 0

  function getStatus () {
    if (isNearLimit) return { icon: 'timer-outline', text: `Stops and sends in ${formatCount(remainingS, 'second')}` }
    if (!isConnected) return { icon: 'cloud-offline', text: 'Offline. Saving on this phone' }
    if (!isLive) return { icon: 'phone-portrait-outline', text: 'Saving on this phone', sizeText: formatSize(fileSizeBytes) }
    return {
      icon: 'cloud-upload',
      text: `${formatTimer(uploadedDurationS)} already uploaded`,
      sizeText: formatSizeProgress(uploadedBytes, fileSizeBytes)
    }
  }

  return { isLive, isNearLimit, uploadedDurationS, status: getStatus() }
}
