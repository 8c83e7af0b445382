import { waitFor } from '@testing-library/react-native'
import { createStore } from 'jotai'
import { startFakeServer } from '../../../test-support/fakeServer/index.js'
import { createDeviceAdapters } from '../../adapters/index.js'
import { userAtom } from '../../state.js'
import { openAppDatabase } from '../appDatabase.js'
import { createSession } from '../createSession.js'
import { createQueryClient } from '../queryClient.js'

let server, store, session

beforeEach(async () => {
  server = await startFakeServer()
  store = createStore()
  const { token, user } = server.createAccount()
  const adapters = createDeviceAdapters({ apiUrl: server.url, billing: null })
  const dependencies = { adapters, store, database: await openAppDatabase(), queryClient: createQueryClient() }
  session = createSession(dependencies, { userId: user.id, token })
  await session.start(user)
})

afterEach(async () => {
  await session.stop()
  await server.close()
})

/** Lets the server read the user now. The returned function delivers that response. */
async function startDelayedRefresh () {
  let sendResponse
  server.addFault('GET /me', ({ call, response, handle }) => {
    const body = handle(call)
    sendResponse = () => response.end(body)
  })
  const refreshPromise = session.refreshUser()
  await waitFor(() => expect(sendResponse).toBeDefined())

  return function finishRefresh () {
    sendResponse()
    return refreshPromise
  }
}

test('a delayed refresh does not undo a later change of the user', async () => {
  const finishRefresh = await startDelayedRefresh()
  await session.saveUser({ ...store.get(userAtom), name: 'Maya Reeve' })

  await finishRefresh()

  expect(store.get(userAtom).name).toBe('Maya Reeve')
})

test('a refresh that ends after sign-out does not replace the next user', async () => {
  const nextUser = { name: 'Ben Ade' }
  const finishRefresh = await startDelayedRefresh()
  await session.stop()
  store.set(userAtom, nextUser)

  await finishRefresh()

  expect(store.get(userAtom)).toBe(nextUser)
})
