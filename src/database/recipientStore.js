const IS_SYNCED = 'pendingChange IS NULL AND syncError IS NULL'
const ASSIGN_FIELDS = 'name = excluded.name, email = excluded.email, phone = excluded.phone, isDefault = excluded.isDefault'
const nameCollator = new Intl.Collator()

const parseRecipient = (row) => ({ ...row, isDefault: Boolean(row.isDefault) })

/**
 * The recipients of one user. `pendingChange` ('save' or 'delete') marks a row that the server has not seen, and
 * `revision` counts its edits, so that a response cannot settle an edit made after its request.
 */
export function createRecipientStore (database, userId) {
  return {
    async listRecipients () {
      const rows = await database.getAllAsync(
        `SELECT id, name, email, phone, isDefault, syncError FROM recipients
         WHERE userId = ? AND pendingChange IS NOT 'delete'`,
        [userId]
      )
      return rows.map(parseRecipient).sort((first, second) => nameCollator.compare(first.name, second.name))
    },

    async saveRecipient ({ id, name, email = null, phone = null, isDefault = false }) {
      await database.runAsync(
        `INSERT INTO recipients (userId, id, name, email, phone, isDefault, pendingChange)
         VALUES (?, ?, ?, ?, ?, ?, 'save')
         ON CONFLICT DO UPDATE SET ${ASSIGN_FIELDS}, pendingChange = 'save', revision = revision + 1, syncError = NULL`,
        [userId, id, name, email, phone, isDefault]
      )
    },

    async deleteRecipient (id) {
      await database.runAsync(
        "UPDATE recipients SET pendingChange = 'delete', revision = revision + 1 WHERE userId = ? AND id = ?",
        [userId, id]
      )
    },

    /** Deletions come first, because they make room under the server's limit. */
    async listPendingChanges () {
      const rows = await database.getAllAsync(
        `SELECT id, name, email, phone, isDefault, pendingChange, revision FROM recipients
         WHERE userId = ? AND pendingChange IS NOT NULL ORDER BY pendingChange`,
        [userId]
      )
      return rows.map(parseRecipient)
    },

    /** Records the server's answer to a pending change. `syncError` is null, or the code of its refusal. */
    async settleChange ({ id, pendingChange, revision }, syncError) {
      const condition = 'userId = ? AND id = ? AND revision = ?'
      if (pendingChange === 'delete') {
        await database.runAsync(`DELETE FROM recipients WHERE ${condition}`, [userId, id, revision])
      } else {
        await database.runAsync(
          `UPDATE recipients SET pendingChange = NULL, syncError = ? WHERE ${condition}`,
          [syncError, userId, id, revision]
        )
      }
    },

    /** Makes the rows match the server's `recipients`, except those with a pending or refused change. */
    async replaceSyncedRecipients (recipients) {
      const parameters = [userId, JSON.stringify(recipients)]
      // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
      await database.runAsync(
        `INSERT INTO recipients (userId, id, name, email, phone, isDefault)
         SELECT ?, value ->> 'id', value ->> 'name', value ->> 'email', value ->> 'phone', value ->> 'isDefault'
         FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET ${ASSIGN_FIELDS} WHERE ${IS_SYNCED}`,
        parameters
      )
      await database.runAsync(
        `DELETE FROM recipients
         WHERE userId = ? AND ${IS_SYNCED} AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
        parameters
      )
    }
  }
}
