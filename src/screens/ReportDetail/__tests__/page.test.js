import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { renderSentReport } from '../../../../test-support/renderReports.js'

const SHARE_URL = 'https://reports.example.com/r/k7Qm0123456789abcdefghijklmn1uEg'

async function renderWebView () {
  await renderSentReport('report', { shareUrl: SHARE_URL })
  return screen.findByTestId('web-view')
}

test('loads the public page as its sender', async () => {
  expect(await renderWebView()).toHaveProp('source', { uri: `${SHARE_URL}?viewer=sender` })
})

test('shows a spinner until the page has loaded', async () => {
  const webView = await renderWebView()
  const spinner = screen.getByLabelText('Loading the report page')

  await fireEvent(webView, 'load')

  expect(spinner).not.toBeOnTheScreen()
})

test('the page and its comment form stay in the web view', async () => {
  const { props } = await renderWebView()
  const urls = [`${SHARE_URL}?viewer=sender`, `${SHARE_URL}#comments`, `${SHARE_URL}/comments`]

  const loadedUrls = urls.filter((url) => props.onShouldStartLoadWithRequest({ url }))

  expect(loadedUrls).toEqual(urls)
})

test('call, email, download and other web links open outside the web view', async () => {
  const { props } = await renderWebView()
  const urls = ['tel:+447700900142', 'mailto:maya@example.com', `${SHARE_URL}/evidence.zip`, 'https://example.org/']

  const loadedUrls = urls.filter((url) => props.onShouldStartLoadWithRequest({ url }))

  expect(loadedUrls).toEqual([])
  expect(Linking.openURL.mock.calls.flat()).toEqual(urls)
})

test('a link with another scheme opens nowhere', async () => {
  const { props } = await renderWebView()

  expect(props.onShouldStartLoadWithRequest({ url: 'sitereel://sso?code=1' })).toBe(false)
  expect(Linking.openURL).not.toHaveBeenCalled()
})

test('a link to a new window opens outside the web view', async () => {
  await fireEvent(await renderWebView(), 'openWindow', { nativeEvent: { targetUrl: 'https://example.org/' } })

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/')
})

test('says so when no app can open a link', async () => {
  const { props } = await renderWebView()
  Linking.openURL.mockRejectedValueOnce(new Error('no activity handles the URL'))

  props.onShouldStartLoadWithRequest({ url: 'mailto:maya@example.com' })

  expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen()
})

test('a page that fails to load can be tried again', async () => {
  await fireEvent(await renderWebView(), 'error')

  await pressButton('Try again')

  expect(screen.getByTestId('web-view')).toBeOnTheScreen()
})

test('the error page of a proxy is replaced by the failure state', async () => {
  await fireEvent(await renderWebView(), 'httpError', { nativeEvent: { statusCode: 502 } })

  expect(screen.getByText('The page didn’t load')).toBeOnTheScreen()
})

test('opened offline, the page loads when the network returns', async () => {
  fakeNetwork.setConnected(false)
  await renderSentReport('report')
  await screen.findByText('You’re offline')

  await act(() => fakeNetwork.setConnected(true))

  expect(screen.getByTestId('web-view')).toBeOnTheScreen()
})

test('an expired report says so and offers no link', async () => {
  await renderSentReport('report', { state: 'expired' })

  expect(await screen.findByText('This report has expired.')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull()
})

test('an unknown report leads to Reports', async () => {
  await renderSignedInApp({ url: '/report/7c1d9e0a-52b3-4f6e-8a41-93d5c2b7e001' })

  await pressButton('Go to Reports')

  await waitForPathname('/reports')
})
