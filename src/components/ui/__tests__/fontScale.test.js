import { screen } from '@testing-library/react-native'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { ThemeProvider } from '../../../theme/index.js'
import { Button, Text } from '../index.js'

test('body text follows the system font scale without a limit', async () => {
  await renderComponent(<Text>Kiln Court</Text>)

  expect(screen.getByText('Kiln Court').props.maxFontSizeMultiplier).toBeUndefined()
})

test('a button label grows to twice its size at most', async () => {
  await renderComponent(<Button label='Retry' />)

  expect(screen.getByText('Retry')).toHaveProp('maxFontSizeMultiplier', 2)
})

test('the maxFontScale of the theme also limits a button label', async () => {
  await renderComponent(<ThemeProvider maxFontScale={1.3}><Button label='Retry' /></ThemeProvider>)

  expect(screen.getByText('Retry')).toHaveProp('maxFontSizeMultiplier', 1.3)
})
