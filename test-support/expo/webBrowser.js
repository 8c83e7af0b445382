import { Platform } from 'react-native'

const closeAuthSession = async () => ({ type: Platform.OS === 'ios' ? 'cancel' : 'dismiss' })

export const fakeWebBrowser = {
  openedUrls: [],
  /** Acts as the user in the browser. By default the user closes it. */
  onAuthSession: closeAuthSession,
  reset () {
    this.openedUrls = []
    this.onAuthSession = closeAuthSession
  }
}

export async function openBrowserAsync (url) {
  fakeWebBrowser.openedUrls.push(url)
  return { type: Platform.OS === 'ios' ? 'cancel' : 'opened' }
}

export async function openAuthSessionAsync (url, redirectUrl) {
  fakeWebBrowser.openedUrls.push(url)
  return fakeWebBrowser.onAuthSession(url, redirectUrl)
}
