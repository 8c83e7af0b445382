/** Returns one alert per recipient and channel: a resend replaces the earlier one. */
export function listAlerts (database, reportId) {
  return database.selectFrom('alerts')
    .select(['id', 'recipientId', 'recipientName', 'address', 'channel', 'state', 'providerId', 'error'])
    .where('reportId', '=', reportId)
    .orderBy('recipientName')
    .orderBy('recipientId')
    .orderBy('channel')
    .execute()
}

function selectDueAlerts (database, now) {
  return database.selectFrom('alerts').where('state', '=', 'pending').where('nextAttemptAt', '<=', now)
}

export async function findDueAlertIds (database, now) {
  const rows = await selectDueAlerts(database, now).select('id').execute()
  return rows.map(({ id }) => id)
}

export function findDueAlert (database, alertId, now) {
  return selectDueAlerts(database, now).selectAll().where('id', '=', alertId).executeTakeFirst()
}

export async function updateAlert (database, alertId, values) {
  await database.updateTable('alerts').set(values).where('id', '=', alertId).execute()
}

export async function failPendingAlerts (database, userId, error) {
  await database.updateTable('alerts')
    .set({ state: 'failed', error })
    .where('state', '=', 'pending')
    .where('reportId', 'in', database.selectFrom('reports').select('id').where('userId', '=', userId))
    .execute()
}
