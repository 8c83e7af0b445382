import { screen } from '@testing-library/react-native'
import { fakeHaptics } from '../../../../test-support/expo/haptics.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { fillField, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedOutApp } from '../../../../test-support/renderApp.js'

const EMAIL = 'maya@example.com'
const WRONG_CODE = '000000'
const WRONG_CODE_MESSAGE = 'That code isn’t right. Check it and try again.'

async function openCodeEntry () {
  const app = await renderSignedOutApp()
  await fillField('Email', EMAIL)
  await pressButton('Email me a code')
  await screen.findByLabelText('Sign-in code')
  return app
}

const enterCode = (code) => fillField('Sign-in code', code)

function advanceClock (offsetMs) {
  const getRealTime = Date.now
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs)
}

test('the sixth digit signs a new user in and opens onboarding', async () => {
  const { server, user } = await openCodeEntry()

  await user.type(screen.getByLabelText('Sign-in code'), server.getSignInCode(EMAIL))

  await waitForPathname('/onboarding')
})

test('a user with a complete profile goes to Capture', async () => {
  const { server } = await openCodeEntry()
  server.createAccount({ email: EMAIL })

  await enterCode(server.getSignInCode(EMAIL))

  expect(await screen.findByRole('tab', { name: 'Capture', selected: true })).toBeOnTheScreen()
})

test('a code pasted with a space is accepted', async () => {
  const { server } = await openCodeEntry()
  const code = server.getSignInCode(EMAIL)

  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`)

  await waitForPathname('/onboarding')
})

test('a wrong code shows an error with an error haptic', async () => {
  await openCodeEntry()

  await enterCode(WRONG_CODE)

  expect(await screen.findByText(WRONG_CODE_MESSAGE)).toBeOnTheScreen()
  expect(fakeHaptics.events).toEqual(['notification:error'])
})

test('a digit typed after a wrong code starts a new code', async () => {
  const { user } = await openCodeEntry()
  await enterCode(WRONG_CODE)
  await screen.findByText(WRONG_CODE_MESSAGE)

  await user.type(screen.getByLabelText('Sign-in code'), '4')

  expect(await screen.findByText(/It works for 10 minutes/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('4')
})

test('after a network error, Try again submits the same code', async () => {
  const { server } = await openCodeEntry()
  server.addFault('POST /auth/verify', faults.dropRequest(), { times: 1 })
  await enterCode(server.getSignInCode(EMAIL))

  await pressButton('Try again')

  await waitForPathname('/onboarding')
})

test('Resend is disabled during its countdown', async () => {
  await openCodeEntry()

  expect(screen.getByRole('button', { name: /Resend code in 0:\d\d/ })).toBeDisabled()
})

test('Resend requests a new code and restarts the countdown', async () => {
  const { server } = await openCodeEntry()
  advanceClock(30_000)

  await pressButton('Resend code')

  expect(await screen.findByRole('button', { name: /Resend code in/ })).toBeDisabled()
  expect(server.listCalls('POST /auth/code')).toHaveLength(2)
})

test('a refused resend shows the reason', async () => {
  const { server } = await openCodeEntry()
  server.addFault('POST /auth/code', faults.respondWithError('rate_limited'))
  advanceClock(30_000)

  await pressButton('Resend code')

  expect(await screen.findByText('Too many tries')).toBeOnTheScreen()
})

test('Use a different email returns to the typed address', async () => {
  await openCodeEntry()

  await pressButton('Use a different email')

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL)
})
