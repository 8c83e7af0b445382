import assert from 'node:assert/strict'
import { randomBytes, verify } from 'node:crypto'
import { after, before, describe, test } from 'node:test'
import { runCommand } from '../../../test-support/cli.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { buildApp } from '../../app.js'
import { closeDependencies, createDependencies } from '../../dependencies.js'

const createMasterKey = () => randomBytes(32).toString('base64')

describe('after rotate-master-key', () => {
  const newMasterKey = createMasterKey()
  let server, report, video, restartedDependencies

  before(async () => {
    server = await startTestServer();
    ({ report, video } = await createPublishedReport(server))
    await runCommand(server, ['rotate-master-key'], { NEW_MASTER_KEY: newMasterKey })
    const { config, logger } = server.dependencies
    const masterKey = Buffer.from(newMasterKey, 'base64')
    restartedDependencies = await createDependencies({ ...config, masterKey }, { logger })
  })

  after(async () => {
    await closeDependencies(restartedDependencies)
    await server.close()
  })

  async function downloadAfterRestart (url) {
    return (await buildApp(restartedDependencies).inject(url)).rawPayload
  }

  test('an old report plays on a server with the new key', async () => {
    assert.ok(video.equals(await downloadAfterRestart(`${report.shareUrl}/video`)))
  })

  test("an old report's manifest verifies with the server's public key", async () => {
    const manifest = await downloadAfterRestart(`${report.shareUrl}/manifest.json`)
    const signature = await downloadAfterRestart(`${report.shareUrl}/manifest.sig`)
    const publicKey = await downloadAfterRestart('/signing-key.pem')

    assert.ok(verify(null, manifest, publicKey, signature))
  })

  test('a server that started before it keeps serving', async () => {
    assert.ok(video.equals((await server.client.get(`${report.shareUrl}/video`)).body))
  })

  test('verify-storage passes with the new key', async () => {
    const { stdout } = await runCommand(server, ['verify-storage'], { MASTER_KEY: newMasterKey })

    assert.equal(stdout, 'Reports and logos verified: 1\n')
  })

  test('the old key is refused', async () => {
    const { stderr } = await runCommand(server, ['verify-storage'])

    assert.match(stderr, /MASTER_KEY is not the key/)
  })
})

describe('rotate-master-key refuses', () => {
  let server
  before(async () => { server = await startTestServer() })
  after(() => server.close())

  test('a NEW_MASTER_KEY that is not 32 bytes in base64', async () => {
    const { exitCode, stderr } = await runCommand(server, ['rotate-master-key'], { NEW_MASTER_KEY: 'secret' })

    assert.equal(exitCode, 1)
    assert.match(stderr, /NEW_MASTER_KEY must be 32 bytes in base64/)
  })

  test('a NEW_MASTER_KEY equal to MASTER_KEY', async () => {
    const { MASTER_KEY } = server.environment.variables

    const { stderr } = await runCommand(server, ['rotate-master-key'], { NEW_MASTER_KEY: MASTER_KEY })

    assert.match(stderr, /NEW_MASTER_KEY must differ from MASTER_KEY/)
  })
})
