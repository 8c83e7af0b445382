import { signInWithCode } from '../../server/test-support/accounts.js'
import { createDeployment } from '../../server/test-support/deployment.js'

/** Starts the production server in a process of its own, with one signed-in `account`. */
export async function startProductionServer () {
  const deployment = await createDeployment()
  try {
    const server = await deployment.startServer({ PORT: deployment.variables.PORT })
    const { token, user } = (await signInWithCode(server)).body
    const client = server.createClient(token)
    await client.put('/me', { name: 'Maya Okafor', email: user.email })
    return { ...server, account: { token, user, client }, close: () => deployment.close() }
  } catch (error) {
    await deployment.close()
    throw error
  }
}
