import assert from 'node:assert/strict'
import { after, test } from 'node:test'
import { MAX_LOGO_BYTES } from '@sitereel/contract'
import sharp from 'sharp'
import { signIn, uploadLogo } from '../../../test-support/accounts.js'
import { createPublishedReport } from '../../../test-support/reports.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { deleteUnusedLogos } from '../logos.js'

const server = await startTestServer()
after(() => server.close())

async function getLogoObjectKey (userId) {
  const logo = await server.database.selectFrom('logos').select('objectKey').where('userId', '=', userId).executeTakeFirst()
  return logo.objectKey
}

test('logoUrl serves the uploaded logo without a token', async () => {
  const { client } = await signIn(server)
  const { logoUrl } = await uploadLogo(client, '#ff0000')

  const response = await server.client.get(logoUrl)

  assert.equal(response.headers['content-type'], 'image/png')
  assert.deepEqual([...await sharp(response.body).resize(1, 1).removeAlpha().raw().toBuffer()], [255, 0, 0])
})

test('a JPEG is accepted under a wrong Content-Type', async () => {
  const { client } = await signIn(server)
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).jpeg().toBuffer()

  const response = await client.put('/me/logo', jpeg, { headers: { 'content-type': 'text/plain' } })

  assert.equal(response.statusCode, 200)
})

test('the stored logo is encrypted', async () => {
  const { client, user } = await signIn(server)
  await uploadLogo(client)

  const storedBytes = await server.dependencies.objectStore.getObject(await getLogoObjectKey(user.id))

  assert.equal(storedBytes.includes('IHDR'), false)
})

for (const [description, body, expectedCode] of [
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'), 'unsupported_image'],
  ['no body', undefined, 'unsupported_image'],
  ['over 2 MB', Buffer.alloc(MAX_LOGO_BYTES + 1), 'payload_too_large']
]) {
  test(`PUT /me/logo with ${description} gets ${expectedCode} and keeps the logo`, async () => {
    const { client } = await signIn(server)
    const { logoUrl } = await uploadLogo(client)

    const response = await client.put('/me/logo', body)

    assert.equal(response.body.code, expectedCode)
    assert.equal((await client.get('/me')).body.logoUrl, logoUrl)
  })
}

test('DELETE /me/logo clears logoUrl', async () => {
  const { client } = await signIn(server)
  await uploadLogo(client)

  const response = await client.delete('/me/logo')

  assert.equal(response.body.logoUrl, null)
})

for (const [description, changeLogo] of [
  ['replacing', (client) => uploadLogo(client, 'blue')],
  ['removing', (client) => client.delete('/me/logo')]
]) {
  test(`${description} the logo does not change the logo of a published page`, async () => {
    const { client } = await signIn(server)
    const originalLogo = await server.client.get((await uploadLogo(client, 'red')).logoUrl)
    const { report } = await createPublishedReport(server, { client })

    await changeLogo(client)
    await deleteUnusedLogos(server.dependencies)

    assert.deepEqual((await server.client.get(`${report.shareUrl}/logo`)).body, originalLogo.body)
  })
}

test('deleteUnusedLogos deletes a replaced logo with its object, and keeps the current one', async () => {
  const { client, user } = await signIn(server)
  const replaced = await uploadLogo(client)
  const replacedObjectKey = await getLogoObjectKey(user.id)
  const current = await uploadLogo(client)

  await deleteUnusedLogos(server.dependencies)

  assert.equal((await server.client.get(replaced.logoUrl)).statusCode, 404)
  assert.equal(await server.dependencies.objectStore.getObject(replacedObjectKey), null)
  assert.equal((await server.client.get(current.logoUrl)).statusCode, 200)
})
