import { normalizeLogo } from '../media/normalizeLogo.js'
import { deleteObjects } from '../retention/deleteObjects.js'
import { readEncryptedObject, writeEncryptedObject } from '../storage/encryptedObjects.js'
import { updateUser } from './users.js'

/** Stores a new logo and leaves the earlier one, which old reports may show. */
export async function saveLogo ({ database, objectStore, keyring, clock }, userId, uploadedBytes) {
  const { bytes, contentType } = await normalizeLogo(uploadedBytes)
  const { dataKey, wrappedDataKey } = keyring.createDataKey()
  const objectKey = await writeEncryptedObject(objectStore, dataKey, bytes)
  await database.transaction().execute(async (transaction) => {
    const logo = await transaction.insertInto('logos')
      .values({ userId, objectKey, wrappedDataKey, contentType, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow()
    await updateUser(transaction, userId, { logoId: logo.id })
  })
}

/** Returns `{ bytes, contentType }`, or null when `logoId` is null or unknown. */
export async function readLogo ({ database, objectStore, keyring }, logoId) {
  const logo = await database.selectFrom('logos').selectAll().where('id', '=', logoId).executeTakeFirst()
  if (!logo) return null
  const bytes = await readEncryptedObject(objectStore, keyring.unwrapKey(logo.wrappedDataKey), logo.objectKey)
  return { bytes, contentType: logo.contentType }
}

/** Deletes the logos that no user and no report references, and returns their number. */
export async function deleteUnusedLogos (dependencies) {
  const { database } = dependencies
  const selectReferences = (table) => database.selectFrom(table).select('id').whereRef('logoId', '=', 'logos.id')
  const logos = await database.deleteFrom('logos')
    .where(({ not, exists }) => not(exists(selectReferences('users'))))
    .where(({ not, exists }) => not(exists(selectReferences('reports'))))
    .returning('objectKey')
    .execute()
  await deleteObjects(dependencies, logos.map(({ objectKey }) => objectKey))
  return logos.length
}
