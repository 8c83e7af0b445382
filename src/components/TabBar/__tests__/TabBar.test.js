import { screen, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { openTab } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'
import { darkColors, lightColors } from '../../../theme/colors.js'

async function findActiveTabLabel (name) {
  return within(await screen.findByRole('tab', { name, selected: true })).getByText(name)
}

test('the tab bar is dark on Capture in the light theme', async () => {
  await renderSignedInApp()

  expect(await findActiveTabLabel('Capture')).toHaveStyle({ color: darkColors.accentText })
})

test('the tab bar follows the app theme on another tab', async () => {
  await renderSignedInApp()

  await openTab('Account')

  expect(await findActiveTabLabel('Account')).toHaveStyle({ color: lightColors.accentText })
})

if (Platform.OS === 'ios') {
  test('VoiceOver reads the position of a tab', async () => {
    await renderSignedInApp()

    expect(await screen.findByRole('tab', { name: 'Reports' })).toHaveAccessibilityValue({ text: 'tab, 2 of 4' })
  })
}
