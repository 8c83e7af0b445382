import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { getErrorMessage } from './errorMessages.js'

let visibleToast = null

function presentToast (toast) {
  visibleToast = null
  Toast.show({ ...toast, onShow: () => { visibleToast = toast }, onHide: () => { visibleToast = null } })
}

function showToast (type, title, message) {
  presentToast({ type, text1: title, text2: message })
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title)
}

export function showSuccessToast (title) {
  showToast('success', title)
}

export function showWarningToast (title, message) {
  showToast('warning', title, message)
}

export function showErrorToast (error) {
  const { title, message } = getErrorMessage(error.code)
  showToast('error', title, message)
}

/** Shows the visible toast again in the topmost ToastHost, after its own host unmounted with a sheet. */
export function restoreVisibleToast () {
  if (visibleToast) presentToast(visibleToast)
}
