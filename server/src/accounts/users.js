import { getEntitlement } from '../billing/entitlements.js'

/** Returns the user in the form of the contract's userSchema. */
export async function getUser (dependencies, userId) {
  const { config, database } = dependencies
  const { logoId, ...user } = await database.selectFrom('users')
    .select(['id', 'name', 'email', 'phone', 'companyName', 'logoId', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    logoUrl: logoId && new URL(`/logos/${logoId}`, config.publicUrl).href,
    entitlement: await getEntitlement(dependencies, userId)
  }
}

export async function updateUser (database, userId, values) {
  await database.updateTable('users').set(values).where('id', '=', userId).execute()
}
