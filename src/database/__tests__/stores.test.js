import assert from 'node:assert/strict'
import { test } from 'node:test'
import { openTestDatabase } from '../../../test-support/sqlite.js'
import { createCacheStore, createRecipientStore, createSettingsStore, deleteUserRows, migrateDatabase } from '../index.js'

const DAN = { id: 'dan', name: 'Dan', email: 'dan@example.com', phone: null, isDefault: false }

async function setUpDatabase (testContext) {
  const database = openTestDatabase()
  testContext.after(database.closeAsync)
  await migrateDatabase(database)
  return database
}

const listNames = async (store) => (await store.listRecipients()).map(({ name }) => name)

test('migrating again keeps the data', async (t) => {
  const database = await setUpDatabase(t)
  await createSettingsStore(database).setValue('appearance', { scheme: 'dark' })

  await migrateDatabase(database)

  assert.deepEqual(await createSettingsStore(database).getValue('appearance'), { scheme: 'dark' })
})

test('a deleted value reads as null', async (t) => {
  const settings = createSettingsStore(await setUpDatabase(t))
  await settings.setValue('appearance', 'dark')

  await settings.deleteValue('appearance')

  assert.equal(await settings.getValue('appearance'), null)
})

test("deleteUserRows leaves other users' values and the device's", async (t) => {
  const database = await setUpDatabase(t)
  const stores = [createCacheStore(database, 'maya'), createCacheStore(database, 'ben'), createSettingsStore(database)]
  await Promise.all(stores.map((store, index) => store.setValue('key', index)))

  await deleteUserRows(database, 'maya')

  assert.deepEqual(await Promise.all(stores.map((store) => store.getValue('key'))), [null, 1, 2])
})

test('recipients are sorted by name, whatever their case and accents', async (t) => {
  const store = createRecipientStore(await setUpDatabase(t), 'maya')

  await store.replaceSyncedRecipients(['Zoe', 'Émile', 'ana'].map((name) => ({ ...DAN, id: name, name })))

  assert.deepEqual(await listNames(store), ['ana', 'Émile', 'Zoe'])
})

test("the server's list removes a recipient that another device deleted", async (t) => {
  const store = createRecipientStore(await setUpDatabase(t), 'maya')
  await store.replaceSyncedRecipients([DAN])

  await store.replaceSyncedRecipients([])

  assert.deepEqual(await listNames(store), [])
})

test("the server's list does not overwrite a pending edit", async (t) => {
  const store = createRecipientStore(await setUpDatabase(t), 'maya')
  await store.saveRecipient({ ...DAN, name: 'Daniel' })

  await store.replaceSyncedRecipients([DAN])

  assert.deepEqual(await listNames(store), ['Daniel'])
})

test('an edit made while an earlier one is being sent stays pending', async (t) => {
  const store = createRecipientStore(await setUpDatabase(t), 'maya')
  await store.saveRecipient(DAN)
  const [sentChange] = await store.listPendingChanges()
  await store.saveRecipient({ ...DAN, name: 'Daniel' })

  await store.settleChange(sentChange, null)

  assert.deepEqual((await store.listPendingChanges()).map(({ name }) => name), ['Daniel'])
})
