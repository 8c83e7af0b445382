/** The sender's details that a report copies at creation. A logo never changes, so its id is a copy too. */
export async function getSenderSnapshot (database, userId) {
  const { logoId, ...senderSnapshot } = await database.selectFrom('users')
    .select(['name', 'email', 'phone', 'companyName', 'logoId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  return { senderSnapshot, logoId }
}
