import { act, screen, userEvent, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { getMockContext, renderRouter } from 'expo-router/testing-library'
import { createDeviceAdapters } from '../src/adapters/index.js'
import { tokenStore } from '../src/adapters/tokenStore.js'
import { AdaptersContext } from '../src/contexts/AdaptersContext.js'
import { createCacheStore } from '../src/database/index.js'
import { openAppDatabase } from '../src/session/appDatabase.js'
import { USER_CACHE_KEY } from '../src/session/createSession.js'
import { runBackgroundUpload } from '../src/session/runBackgroundUpload.js'
import { startFakeServer } from './fakeServer/index.js'

const ROUTE_DIRECTORY = './app'
const LAZY_COMPONENT_NAMES = ['Animated', 'FlatList', 'Modal', 'SectionList', 'StatusBar', 'Switch', 'TextInput']

// With a cold cache Babel needs minutes for these modules. Loaded here, they do not count against a test's timeout.
for (const name of LAZY_COMPONENT_NAMES) Reflect.get(require('react-native'), name)
const routeContext = getMockContext(ROUTE_DIRECTORY)
for (const routePath of routeContext.keys()) routeContext(routePath)

const runningServers = []

// Testing Library's own afterEach hook, which unmounts the app, is registered first and so runs first.
afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.close())))

async function startServer () {
  const server = await startFakeServer()
  runningServers.push(server)
  return server
}

async function mountApp (adapters, url) {
  const wrapper = ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>
  const rendering = renderRouter(ROUTE_DIRECTORY, { initialUrl: url, wrapper })
  // renderRouter installs fake timers. They are removed before the app starts, so that none of its timers is lost.
  jest.useRealTimers()
  await rendering
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0))
}

async function renderApp (server, { url, billing = null }) {
  const adapters = createDeviceAdapters({ apiUrl: server.url, billing })
  adapters.backgroundTask.defineTask(() => runBackgroundUpload(adapters))
  await mountApp(adapters, url)

  return {
    server,
    user: userEvent.setup(),
    getPathname: () => screen.getPathname(),
    navigate: (href) => act(() => router.navigate(href)),
    /** Quits the app and opens it again. The database, the keychain and the files stay. */
    async restart (options = {}) {
      await screen.unmount()
      await mountApp(adapters, options.url)
    }
  }
}

/** Renders the real routes at `url` with the real device adapters. `arrange({ server })` runs before the launch. */
export async function renderSignedOutApp ({ arrange, ...options } = {}) {
  const server = await startServer()
  await arrange?.({ server })
  return renderApp(server, options)
}

/** As renderSignedOutApp, on a phone where `account`, a user with `profile` and `recipients`, has signed in. */
export async function renderSignedInApp ({ profile, recipients = [], arrange, ...options } = {}) {
  const server = await startServer()
  const { token, user: account } = server.createAccount(profile)
  for (const recipient of recipients) server.addRecipient(account.id, recipient)
  await arrange?.({ server, account })

  await tokenStore.setCredentials({ userId: account.id, token })
  await createCacheStore(await openAppDatabase(), account.id).setValue(USER_CACHE_KEY, server.getUser(account.id))
  return { ...await renderApp(server, options), account }
}
