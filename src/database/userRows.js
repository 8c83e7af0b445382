const USER_TABLES = ['queueItems', 'pendingDeletions', 'recipients', 'keyValues']

export async function deleteUserRows (database, userId) {
  for (const table of USER_TABLES) {
    await database.runAsync(`DELETE FROM ${table} WHERE userId = ?`, [userId])
  }
}
