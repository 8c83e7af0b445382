import { MAX_RECORDING_DURATION_S } from '@sitereel/contract'
import { router } from 'expo-router'
import { useAtomValue } from 'jotai'
import { StyleSheet } from 'react-native'
import { RetryBanner } from '../../../components/RetryBanner/index.js'
import { Icon } from '../../../components/ui/index.js'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { useUser } from '../../../hooks/useUser.js'
import { isOnlineAtom, isServerReachableAtom } from '../../../state.js'
import { formatCount } from '../../../utils/formatCount.js'
import { formatTrialDaysLeft, getSubscriptionStatus } from '../../../utils/subscriptionStatus.js'
import { useValueOnFocus } from '../hooks/useValueOnFocus.js'
import { getRecordableDurationS, hasSpaceToStart } from '../recorder/freeSpace.js'
import { Pill } from './Pill.js'

const TRIAL_NOTICE_DAYS = 3

function createSubscriptionNotice (label) {
  return { icon: 'hourglass', label, onPress: () => router.navigate('/subscription') }
}

function getExpiryNotice ({ state, hasSubscribed }) {
  if (state !== 'expired') return null
  return createSubscriptionNotice(hasSubscribed ? 'Your subscription has ended' : 'Your free trial has ended')
}

function getTrialNotice ({ state, trialDaysLeft }) {
  if (state !== 'trial' || trialDaysLeft > TRIAL_NOTICE_DAYS) return null
  return createSubscriptionNotice(`Free trial · ${formatTrialDaysLeft(trialDaysLeft)}`)
}

function getStorageNotice (freeBytes, mode) {
  if (freeBytes === null) return null
  if (!hasSpaceToStart(freeBytes, mode)) return { icon: 'warning', label: 'Not enough space to record' }
  const durationS = getRecordableDurationS(freeBytes, mode)
  if (durationS >= MAX_RECORDING_DURATION_S) return null
  return { icon: 'warning', label: `Space for about ${formatCount(Math.floor(durationS / 60), 'minute')} of video` }
}

/** Shows the most urgent notice only, to leave the picture clear. */
export function CaptureNotice ({ mode }) {
  const subscription = getSubscriptionStatus(useUser().entitlement)
  const isOnline = useAtomValue(isOnlineAtom)
  const isServerReachable = useAtomValue(isServerReachableAtom)
  const [freeBytes] = useValueOnFocus(useAdapters().videoFiles.getFreeBytes)

  const recordingNotice = getExpiryNotice(subscription) ?? getStorageNotice(freeBytes, mode)
  if (recordingNotice) return <NoticePill {...recordingNotice} />
  if (!isOnline) return <NoticePill icon='cloud-offline' label='No signal. Record now and it sends later.' />
  if (!isServerReachable) return <RetryBanner message='Record now and it sends later.' />
  const trialNotice = getTrialNotice(subscription)
  return trialNotice && <NoticePill {...trialNotice} />
}

function NoticePill ({ icon, label, onPress }) {
  return (
    <Pill icon={icon} iconColor='warning' label={label} numberOfLines={2} onPress={onPress} style={styles.notice}>
      {onPress && <Icon name='chevron-forward' size={16} color='onMediaMuted' />}
    </Pill>
  )
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', maxWidth: '100%' }
})
