/** The sender's details that a report copies at creation. A logo never changes, so its id is a copy too. */
export async function getSenderSnapshot (database, userId) {
  const { name, email, phone, companyName, logoId } = await database.selectFrom('users')
    .select(['name', 'email', 'phone', 'companyName', 'logoId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  // Until the profile is first saved, `name` is empty and `email` is the sign-in address.
  return { senderSnapshot: { name: name || email, email, phone, companyName }, logoId }
}
