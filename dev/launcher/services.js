import { once } from 'node:events'
import { startControls } from '../controls/controlsServer.js'
import { seedTestAccount, TEST_LOGIN } from '../seed/testAccount.js'
import { SSO_DOMAIN, startDevServer } from '../server/devServer.js'
import { spawnExpo } from './expo.js'
import { startInbox } from './inbox.js'

function printAddresses (ports, publicUrl) {
  console.log(`
  Preview       http://localhost:${ports.PREVIEW_PORT}
  Mail inbox    http://127.0.0.1:${ports.INBOX_PORT}
  Dev controls  http://127.0.0.1:${ports.CONTROLS_PORT}
  Server        ${publicUrl}

  Test login    ${TEST_LOGIN} (its code appears here and in the inbox)
  Sign-on       any address at ${SSO_DOMAIN}
`)
}

/** Resolves to an exit code once every service has stopped. */
export async function runServices (settings) {
  const { ports } = settings
  const inbox = await startInbox({ smtpPort: ports.SMTP_PORT, webPort: ports.INBOX_PORT })
  const server = await startDevServer(settings)
  const controls = await startControls(server.dependencies, ports.CONTROLS_PORT)
  await seedTestAccount(server.dependencies)

  const { publicUrl } = server.dependencies.config
  printAddresses(ports, publicUrl)
  const expo = spawnExpo(['start', '--dev-client', '--port', String(ports.PREVIEW_PORT)], {
    EXPO_PUBLIC_API_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: settings.publicHost
  })
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill())

  // In a terminal Expo reads Ctrl-C as a key, so its exit is what stops the rest.
  const [exitCode] = await once(expo, 'exit')
  await Promise.all([controls.close(), server.close()])
  await inbox.stop()
  return exitCode ?? 0
}
