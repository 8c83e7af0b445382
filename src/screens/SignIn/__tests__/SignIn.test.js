import { screen } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { fillField, pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderSignedOutApp } from '../../../../test-support/renderApp.js'
import { createDeferred } from '../../../utils/deferred.js'

async function requestCode (email) {
  await fillField('Email', email)
  await pressButton('Email me a code')
}

test('a code is sent to the normalized form of a pasted address', async () => {
  const { server } = await renderSignedOutApp()

  await requestCode(' Maya Okafor <Maya@Example.com> ')

  expect(await screen.findByText('We sent six digits to maya@example.com')).toBeOnTheScreen()
  expect(server.listCalls('POST /auth/code')).toMatchObject([{ body: { email: 'maya@example.com' } }])
})

test('an incomplete address shows an error and makes no request', async () => {
  const { server } = await renderSignedOutApp()

  await requestCode('maya@example')

  expect(await screen.findByText('Enter a full email, like name@example.com.')).toBeOnTheScreen()
  expect(server.listCalls('POST /auth/code')).toEqual([])
})

test('a failed request shows the reason and keeps the address', async () => {
  const { server } = await renderSignedOutApp()
  server.addFault('POST /auth/code', faults.dropRequest())

  await requestCode('maya@example.com')

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com')
})

test('the return key requests no second code while the first request runs', async () => {
  const { server, user } = await renderSignedOutApp()
  const requestRelease = createDeferred()
  server.addFault('POST /auth/code', faults.holdRequest(requestRelease.promise))
  await user.type(screen.getByLabelText('Email'), 'maya@example.com', { submitEditing: true })

  await user.type(screen.getByLabelText('Email'), '', { submitEditing: true })
  requestRelease.resolve()

  await waitForPathname('/code')
  expect(server.listCalls('POST /auth/code')).toHaveLength(1)
})

test('sso_required opens company sign-on with the address filled in', async () => {
  const { server } = await renderSignedOutApp()
  server.enableSso('example.com')

  await requestCode('maya@example.com')

  expect(await screen.findByText(/Your company signs you in on its own page/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('maya@example.com')
})
