import { playErrorHaptic, playSuccessHaptic, playWarningHaptic } from '../../utils/haptics.js'

const SENDING = { title: 'Sending your report', tone: 'info', icon: 'cloud-upload' }

export const PRESENTATION_BY_STATUS = {
  queued: SENDING,
  uploading: SENDING,
  processing: SENDING,
  offline: {
    title: 'Saved – will send when connected',
    tone: 'warning',
    icon: 'cloud-offline',
    playHaptic: playWarningHaptic
  },
  backoff: { title: 'Saved – will try again', tone: 'warning', icon: 'time', playHaptic: playWarningHaptic },
  failed: { title: 'Couldn’t send', tone: 'danger', icon: 'alert-circle', playHaptic: playErrorHaptic },
  published: { title: 'Report sent', tone: 'success', playHaptic: playSuccessHaptic }
}
