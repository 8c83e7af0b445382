/** The ids of one user's uploads that remain to be deleted on the server. */
export function createDeletionStore (database, userId) {
  return {
    async addReportId (reportId) {
      await database.runAsync('INSERT OR IGNORE INTO pendingDeletions (userId, reportId) VALUES (?, ?)', [userId, reportId])
    },

    async listReportIds () {
      const rows = await database.getAllAsync('SELECT reportId FROM pendingDeletions WHERE userId = ?', [userId])
      return rows.map((row) => row.reportId)
    },

    async removeReportId (reportId) {
      await database.runAsync('DELETE FROM pendingDeletions WHERE userId = ? AND reportId = ?', [userId, reportId])
    }
  }
}
