import { fireEvent, screen } from '@testing-library/react-native'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'
import { renderSignedInApp } from '../../../test-support/renderApp.js'
import { darkColors } from '../../theme/colors.js'

async function selectAppearance (name) {
  await fireEvent.press(await screen.findByRole('radio', { name }))
}

test('the window takes the background color of the chosen appearance', async () => {
  await renderSignedInApp({ url: '/account' })

  await selectAppearance('Dark')

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(darkColors.background)
})

test.each([
  ['Dark', 'dark'],
  ['System', 'auto']
])('appearance %s gives native views the color scheme %s', async (name, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  await renderSignedInApp({ url: '/account' })
  await selectAppearance('Light')

  await selectAppearance(name)

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme)
})
