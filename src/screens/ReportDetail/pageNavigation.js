import { Linking } from 'react-native'
import { showWarningToast } from '../../utils/toast.js'

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i

/** Opens a call, email, download or web link in its own app, and ignores every other scheme. */
export async function openExternalUrl (url) {
  if (!EXTERNAL_URL_PATTERN.test(url)) return
  try {
    await Linking.openURL(url)
  } catch {
    showWarningToast('No app on this phone can open that link.')
  }
}

/** Whether `url` is the report page at `shareUrl` or the target of its comment form. */
export function isReportPageUrl (url, shareUrl) {
  const [urlWithoutQuery] = url.split(/[?#]/)
  return urlWithoutQuery === shareUrl || urlWithoutQuery === `${shareUrl}/comments`
}
