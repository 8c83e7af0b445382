import { getReportTitle } from '@sitereel/contract'
import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'
import { showErrorToast, showSuccessToast } from './toast.js'

export function copyReportLink ({ shareUrl }) {
  return setStringAsync(shareUrl).then(() => showSuccessToast('Link copied'), showErrorToast)
}

export function shareReportLink (report) {
  const title = getReportTitle(report)
  // Android ignores Share's `url`, so the link goes in `message`.
  return Share.share({ title, message: `${title}\n${report.shareUrl}` }, { subject: title }).catch(showErrorToast)
}

/** Shortens a share URL to 'reports.example.com/r/k7Qm…1uEg'. */
export function formatShareUrl (shareUrl) {
  return shareUrl.replace(/^https?:\/\//, '').replace(/\/(\w{4})\w+(\w{4})$/, '/$1…$2')
}
