import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { after, test } from 'node:test'
import { createSandboxReceipt } from '../../../dev/billing/sandboxReceipt.js'
import { signInWithCode } from '../../test-support/accounts.js'
import { createDeployment } from '../../test-support/deployment.js'

const deployment = await createDeployment()
after(() => deployment.close())
const server = await deployment.startServer()

test('the production server refuses a sandbox receipt', async () => {
  const client = server.createClient((await signInWithCode(server)).body.token)

  const response = await client.post('/me/entitlement', { receipt: createSandboxReceipt() })

  assert.deepEqual([response.statusCode, response.body.code], [503, 'billing_unavailable'])
  assert.equal((await client.get('/me')).body.entitlement.state, 'trial')
})

for (const [description, name, value] of [
  ['is missing', 'SMTP_URL', ''],
  ['is not the key of the database', 'MASTER_KEY', randomBytes(32).toString('base64')],
  ['names no database', 'DATABASE_URL', deployment.variables.DATABASE_URL.replace('sitereel_test', 'sitereel_absent')],
  ['names a file', 'STORAGE_URL', import.meta.url],
  ['is in use', 'PORT', new URL(server.url).port]
]) {
  test(`the server exits with one line that names ${name} when it ${description}`, async () => {
    const message = new RegExp(`^server exited with code 1: ({.*}\n)*sitereel: .*${name}.*\n$`)

    await assert.rejects(deployment.startServer({ [name]: value }), { message })
  })
}
