import { createHmac, hkdfSync, randomBytes } from 'node:crypto'
import { decryptBytes, encryptBytes } from './encryption.js'

const KEY_BYTES = 32
const ROOT_KEY_LABEL = 'root key'
const WRAPPED_KEY_LABEL = 'wrapped key'

const wrapRootKey = (masterKey, rootKey) => encryptBytes(masterKey, rootKey, ROOT_KEY_LABEL)

async function readRootKey (database, masterKey) {
  const { wrappedKey } = await database.selectFrom('rootKey').select('wrappedKey').forUpdate().executeTakeFirstOrThrow()
  try {
    return decryptBytes(masterKey, wrappedKey, ROOT_KEY_LABEL)
  } catch (error) {
    throw new Error('MASTER_KEY is not the key that protects this database', { cause: error })
  }
}

function createKeyring (rootKey) {
  const deriveKey = (purpose) => Buffer.from(hkdfSync('sha256', rootKey, '', purpose, KEY_BYTES))
  const wrappingKey = deriveKey('key wrapping')
  const wrapKey = (key) => encryptBytes(wrappingKey, key, WRAPPED_KEY_LABEL)

  return {
    wrapKey,
    unwrapKey: (wrappedKey) => decryptBytes(wrappingKey, wrappedKey, WRAPPED_KEY_LABEL),
    computeKeyedHash: (purpose, text) => createHmac('sha256', deriveKey(`hash: ${purpose}`)).update(text).digest('hex'),
    createDataKey () {
      const dataKey = randomBytes(KEY_BYTES)
      return { dataKey, wrappedDataKey: wrapKey(dataKey) }
    }
  }
}

/** Unwraps the database's root key, which the first call generates. */
export async function openKeyring (database, masterKey) {
  await database.insertInto('rootKey')
    .values({ wrappedKey: wrapRootKey(masterKey, randomBytes(KEY_BYTES)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return createKeyring(await readRootKey(database, masterKey))
}

/** Rewraps the root key only, so no object is rewritten and running servers keep working. */
export function rotateMasterKey (database, masterKey, newMasterKey) {
  return database.transaction().execute(async (transaction) => {
    const rootKey = await readRootKey(transaction, masterKey)
    await transaction.updateTable('rootKey').set({ wrappedKey: wrapRootKey(newMasterKey, rootKey) }).execute()
  })
}
