import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'
import { getErrorMessage, getErrorText } from './errorMessages.js'

let visibleToast = null

function showToast (toast) {
  visibleToast = null
  Toast.show({ ...toast, onShow: () => { visibleToast = toast }, onHide: () => { visibleToast = null } })
}

export function showSuccessToast (text) {
  showToast({ type: 'success', text1: text })
  AccessibilityInfo.announceForAccessibility(text)
}

export function showWarningToast (text) {
  showToast({ type: 'warning', text1: text })
  AccessibilityInfo.announceForAccessibility(text)
}

export function showErrorToast (error) {
  const { title, message } = getErrorMessage(error.code)
  showToast({ type: 'error', text1: title, text2: message })
  AccessibilityInfo.announceForAccessibility(getErrorText(error.code))
}

/** Shows the visible toast again in the topmost ToastHost, after its own host unmounted with a sheet. */
export function restoreVisibleToast () {
  if (visibleToast) showToast(visibleToast)
}
