import assert from 'node:assert/strict'
import { verify } from 'node:crypto'
import { after, test } from 'node:test'
import { signIn } from '../../../test-support/accounts.js'
import { postComment } from '../../../test-support/pages.js'
import { createPublishedReport, hashBytes } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { getPublicKeyPem, getSigningKey } from '../signingKey.js'

const server = await startTestServer()
after(() => server.close())

const fetchBytes = async (url) => (await server.client.get(url)).bytes

test('concurrent first uses agree on one signing key', async () => {
  await server.database.deleteFrom('signingKeys').execute()

  const publicKeys = await Promise.all([getPublicKeyPem(server.dependencies), getPublicKeyPem(server.dependencies)])

  assert.equal(publicKeys[0], publicKeys[1])
})

test('the database does not hold the private key in plain form', async () => {
  const seed = Buffer.from((await getSigningKey(server.dependencies)).export({ format: 'jwk' }).d, 'base64url')

  const { wrappedPrivateKey } = await server.database.selectFrom('signingKeys').selectAll().executeTakeFirst()

  assert.equal(wrappedPrivateKey.includes(seed), false)
})

test('manifest.sig verifies the bytes of manifest.json under /signing-key.pem', async () => {
  const { report } = await createPublishedReport(server, { jobName: 'Dach – 屋根' })

  const manifest = await fetchBytes(`${report.shareUrl}/manifest.json`)
  const signature = await fetchBytes(`${report.shareUrl}/manifest.sig`)
  const publicKey = await fetchBytes(`${server.url}/signing-key.pem`)

  assert.ok(verify(null, manifest, publicKey, signature))
})

test('the manifest describes the video, its times, its location and its sender', async () => {
  const sender = { name: 'Maya Okafor', email: 'maya@example.com', phone: '+447700900142', companyName: 'Alder Roofing' }
  const location = { lat: 53.8, lng: -1.55, accuracyM: 5, isLocationMocked: true }
  const metadata = { jobName: '14 Mill Lane', recordedAt: '2026-06-15T08:38:04.000Z', timeZone: 'Europe/London' }
  const { client } = await signIn(server, sender)
  const { report, video } = await createPublishedReport(server, { client, ...location, ...metadata })

  const { receivedAt, ...manifest } = (await server.client.get(`${report.shareUrl}/manifest.json`)).body

  assert.ok(receivedAt > metadata.recordedAt && receivedAt <= report.publishedAt)
  assert.deepEqual(manifest, {
    version: 1,
    reportId: report.id,
    sha256: hashBytes(video),
    sizeBytes: video.length,
    durationS: 1,
    ...metadata,
    publishedAt: report.publishedAt,
    clockOffsetS: null,
    location,
    sender
  })
})

test('a comment, a view and a profile edit leave the manifest\'s bytes unchanged', async () => {
  const { client, report } = await createPublishedReport(server)
  const manifest = await fetchBytes(`${report.shareUrl}/manifest.json`)

  await postComment(server, report)
  await server.client.post(`${report.shareUrl}/views`)
  await client.put('/me', { name: 'Someone Else', email: 'else@example.com' })

  assert.deepEqual(await fetchBytes(`${report.shareUrl}/manifest.json`), manifest)
})
