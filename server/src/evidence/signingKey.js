import { createPrivateKey, createPublicKey, generateKeyPairSync } from 'node:crypto'

const PRIVATE_KEY_ENCODING = { type: 'pkcs8', format: 'der' }

const findSigningKeyRow = (database) => database.selectFrom('signingKeys').selectAll().executeTakeFirst()

async function createSigningKeyRow ({ database, keyring }) {
  const { privateKey } = generateKeyPairSync('ed25519')
  // When two processes race, both continue with the key that was inserted first.
  await database.insertInto('signingKeys')
    .values({ wrappedPrivateKey: keyring.wrapKey(privateKey.export(PRIVATE_KEY_ENCODING)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
  return findSigningKeyRow(database)
}

/** Returns the server's Ed25519 private key, which the first call generates. */
export async function getSigningKey ({ database, keyring }) {
  const row = await findSigningKeyRow(database) ?? await createSigningKeyRow({ database, keyring })
  return createPrivateKey({ key: keyring.unwrapKey(row.wrappedPrivateKey), ...PRIVATE_KEY_ENCODING })
}

export async function getPublicKeyPem (dependencies) {
  return createPublicKey(await getSigningKey(dependencies)).export({ type: 'spki', format: 'pem' })
}
