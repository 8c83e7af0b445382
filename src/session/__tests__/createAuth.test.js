import { screen, waitFor } from '@testing-library/react-native'
import { fakeSqlite } from '../../../test-support/expo/sqlite.js'
import { faults } from '../../../test-support/fakeServer/index.js'
import { PRIYA } from '../../../test-support/fixtures.js'
import { fillField, openTab, pressButton, waitForPathname } from '../../../test-support/interactions.js'
import { startRecording } from '../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../test-support/renderApp.js'
import { tokenStore } from '../../adapters/tokenStore.js'

async function signInByCode (server, email) {
  await fillField('Email', email)
  await pressButton('Email me a code')
  await screen.findByLabelText('Sign-in code')
  await fillField('Sign-in code', server.getSignInCode(email))
  await waitForPathname('/')
}

async function startRecordingWithRevokedToken () {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByRole('button', { name: 'Remove Priya Shah' })
  app.server.revokeTokens(app.account.id)
  await startRecording({ mode: 'live', jobName: 'Kiln Court' })
  await waitFor(() => expect(app.server.listCalls('POST /reports')).not.toHaveLength(0))
  return app
}

async function queueReportWithRevokedToken () {
  const app = await startRecordingWithRevokedToken()
  await pressButton('Stop and send')
  await waitForPathname('/sign-in')
  return app
}

test('a 401 returns to Sign in', async () => {
  await renderSignedInApp({ arrange: ({ server, account }) => server.revokeTokens(account.id) })

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen()
})

test('a 401 during a recording opens Sign in only after Stop', async () => {
  await startRecordingWithRevokedToken()

  await pressButton('Stop and send')

  expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen()
})

test('the next user neither sees nor sends a report that was queued before a 401', async () => {
  const { server } = await queueReportWithRevokedToken()
  const { user: nextUser } = server.createAccount({ name: 'Ben Ade', email: 'ben@example.com' })

  await signInByCode(server, nextUser.email)
  await openTab('Reports')

  expect(await screen.findByText('No reports yet – tap record on Capture.')).toBeOnTheScreen()
  expect(server.listReports(nextUser.id)).toEqual([])
})

test('a report that was queued before a 401 publishes when its owner signs in again', async () => {
  const { server, account } = await queueReportWithRevokedToken()

  await signInByCode(server, account.email)

  await waitFor(() => expect(server.listReports(account.id)).toMatchObject([{ state: 'published' }]))
})

test('a cold start does not wait for a server that never answers', async () => {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByRole('button', { name: 'Remove Priya Shah' })
  app.server.addFault('*', faults.holdRequest())

  await app.restart()

  expect(await screen.findByRole('button', { name: 'Remove Priya Shah' })).toBeOnTheScreen()
})

test('a token that survived a reinstall is deleted', async () => {
  const app = await renderSignedInApp()
  fakeSqlite.reset()

  await app.restart()

  await waitForPathname('/sign-in')
  expect(await tokenStore.getCredentials()).toBeNull()
})
