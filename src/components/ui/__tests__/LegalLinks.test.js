import { fireEvent, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { fakeWebBrowser } from '../../../../test-support/expo/webBrowser.js'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { LegalLinks } from '../index.js'

const TERMS_URL = 'https://example.com/terms'

beforeEach(() => {
  jest.replaceProperty(Constants.expoConfig, 'extra', { termsUrl: TERMS_URL })
})

test('a link opens its configured URL', async () => {
  await renderComponent(<LegalLinks />)

  await fireEvent.press(screen.getByRole('link', { name: 'Terms' }))

  expect(fakeWebBrowser.openedUrls).toEqual([TERMS_URL])
})

test('a document without a URL has no link', async () => {
  await renderComponent(<LegalLinks />)

  expect(screen.queryByText('Privacy Policy')).not.toBeOnTheScreen()
})
