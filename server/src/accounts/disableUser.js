import { failPendingAlerts } from '../alerts/queries.js'

/** Blocks sign-in as `email` and revokes its tokens; its reports stay. Returns false if there is no such account. */
export function disableUser ({ database, clock }, email) {
  return database.transaction().execute(async (transaction) => {
    const user = await transaction.updateTable('users')
      .set({ disabledAt: clock.now() })
      .where('authSubject', '=', email.trim().toLowerCase())
      .returning('id')
      .executeTakeFirst()
    if (!user) return false

    await transaction.deleteFrom('authTokens').where('userId', '=', user.id).execute()
    // A backlog beyond the daily limit would otherwise keep sending for days.
    await failPendingAlerts(transaction, user.id, 'account_disabled')
    return true
  })
}
