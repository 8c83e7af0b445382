import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, test } from 'node:test'
import { MAX_RECIPIENTS_PER_USER } from '@sitereel/contract'
import { sql } from 'kysely'
import { createRecipient, signIn } from '../../../test-support/accounts.js'
import { startTestServer } from '../../../test-support/testServer.js'

const server = await startTestServer()
after(() => server.close())

const TOM = { name: 'Tom', email: 'tom@example.com' }

const listRecipients = async (client) => (await client.get('/recipients')).body.recipients

function insertRecipients (userId, rowCount) {
  return sql`
    insert into recipients (id, user_id, name, email)
    select gen_random_uuid(), ${userId}, ${TOM.name}, ${TOM.email} from generate_series(1, ${rowCount})
  `.execute(server.database)
}

test('PUT /recipients/:id stores a normalised recipient under the device’s id', async () => {
  const { client } = await signIn(server)
  const id = randomUUID()

  await client.put(`/recipients/${id}`, { name: ' Tom ', email: 'Tom <Tom@Example.com>', phone: '+44 7400 123456' })

  assert.deepEqual(await listRecipients(client), [{ id, ...TOM, phone: '+447400123456', isDefault: false }])
})

test('a second PUT replaces the recipient', async () => {
  const { client } = await signIn(server)
  const { id } = await createRecipient(client)
  const editedRecipient = { id, name: 'Dan', email: null, phone: '+447400123456', isDefault: true }

  await client.put(`/recipients/${id}`, editedRecipient)

  assert.deepEqual(await listRecipients(client), [editedRecipient])
})

test('GET /recipients sorts by name, ignoring case', async () => {
  const { client } = await signIn(server)
  for (const name of ['Tom', 'dan', 'Priya']) await createRecipient(client, { name })

  const recipients = await listRecipients(client)

  assert.deepEqual(recipients.map(({ name }) => name), ['dan', 'Priya', 'Tom'])
})

for (const [description, body, expectedFields] of [
  ['no address', { name: 'Tom' }, { email: 'Add a phone number or an email.' }],
  ['a partial email', { name: 'Tom', email: 'tom@example' }, { email: 'Enter a full email, like name@example.com.' }],
  ['a short number', { ...TOM, phone: '+44 7400' }, { phone: 'This number is too short.' }]
]) {
  test(`PUT /recipients/:id rejects ${description}`, async () => {
    const { client } = await signIn(server)

    const response = await client.put(`/recipients/${randomUUID()}`, body)

    assert.deepEqual(response.body.fields, expectedFields)
  })
}

test('DELETE /recipients/:id removes the recipient and can be repeated', async () => {
  const { client } = await signIn(server)
  const { id } = await createRecipient(client)
  await client.delete(`/recipients/${id}`)

  const response = await client.delete(`/recipients/${id}`)

  assert.equal(response.statusCode, 204)
  assert.deepEqual(await listRecipients(client), [])
})

test('another user can neither replace nor delete a recipient', async () => {
  const [owner, otherUser] = await Promise.all([signIn(server), signIn(server)])
  const recipient = await createRecipient(owner.client)

  const putResponse = await otherUser.client.put(`/recipients/${recipient.id}`, TOM)
  const deleteResponse = await otherUser.client.delete(`/recipients/${recipient.id}`)

  assert.deepEqual([putResponse.statusCode, deleteResponse.statusCode], [404, 404])
  assert.deepEqual(await listRecipients(owner.client), [recipient])
})

test('concurrent requests cannot exceed 5,000 recipients', async () => {
  const { client, user } = await signIn(server)
  await insertRecipients(user.id, MAX_RECIPIENTS_PER_USER - 1)

  const responses = await Promise.all([randomUUID(), randomUUID()].map((id) => client.put(`/recipients/${id}`, TOM)))

  assert.deepEqual(responses.map(({ body }) => body.code).sort(), ['limit_exceeded', undefined])
})

test('a recipient can be edited at the limit', async () => {
  const { client, user } = await signIn(server)
  const { id } = await createRecipient(client)
  await insertRecipients(user.id, MAX_RECIPIENTS_PER_USER - 1)

  const response = await client.put(`/recipients/${id}`, TOM)

  assert.equal(response.statusCode, 200)
})
