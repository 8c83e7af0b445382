// Omits the lease, and the digest, which has up to 40 KB of segment hashes.
const ITEM_COLUMNS = `reportId, state, isInterrupted, mode, jobName, recordedAt, timeZone, recipientIds, lat, lng,
  accuracyM, isLocationMocked, durationS, sizeBytes, localFileUri, segmentsUploaded, attempts, lastError,
  lastAttemptAt, nextTryAt, shareUrl`

function parseItem (row) {
  return {
    ...row,
    isInterrupted: Boolean(row.isInterrupted),
    isLocationMocked: Boolean(row.isLocationMocked),
    recipientIds: JSON.parse(row.recipientIds)
  }
}

function serializeValue (value) {
  if (value === undefined || value === null) return null
  return typeof value === 'object' ? JSON.stringify(value) : value
}

function serializeValues (fields) {
  return Object.values(fields).map(serializeValue)
}

function listEqualities (fields) {
  return Object.keys(fields).map((column) => `${column} = ?`)
}

/** The unsent reports of one user. Each method is one statement, so none needs a transaction. */
export function createQueueStore (database, userId) {
  function selectRow (columns, reportId) {
    return database.getFirstAsync(`SELECT ${columns} FROM queueItems WHERE userId = ? AND reportId = ?`, [userId, reportId])
  }

  return {
    async insertItem (fields) {
      const row = { ...fields, userId }
      const columns = Object.keys(row)
      await database.runAsync(
        `INSERT INTO queueItems (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
        serializeValues(row)
      )
    },

    /** Oldest first. */
    async listItems () {
      const rows = await database.getAllAsync(`SELECT ${ITEM_COLUMNS} FROM queueItems WHERE userId = ? ORDER BY rowid`, [userId])
      return rows.map(parseItem)
    },

    async getItem (reportId) {
      const row = await selectRow(ITEM_COLUMNS, reportId)
      return row ? parseItem(row) : null
    },

    async getDigest (reportId) {
      const row = await selectRow('digest', reportId)
      return row?.digest ? JSON.parse(row.digest) : null
    },

    /** Applies `changes` if the row has the column values in `expected`, and resolves to whether it did. */
    async updateItem (reportId, changes, expected = {}) {
      const conditions = { ...expected, userId, reportId }
      const result = await database.runAsync(
        `UPDATE queueItems SET ${listEqualities(changes).join(', ')} WHERE ${listEqualities(conditions).join(' AND ')}`,
        [...serializeValues(changes), ...serializeValues(conditions)]
      )
      return result.changes > 0
    },

    /** Requeues each upload whose lease is at least `leaseDurationMs` old and not in `heldLeaseIds`. */
    async releaseExpiredLeases (leaseDurationMs, heldLeaseIds) {
      // abs() also expires a lease from before the clock was set back.
      await database.runAsync(
        `UPDATE queueItems SET state = 'queued'
         WHERE userId = ? AND state = 'uploading' AND abs(? - leaseRenewedAtMs) >= ?
           AND leaseId NOT IN (SELECT value FROM json_each(?))`,
        [userId, Date.now(), leaseDurationMs, JSON.stringify(heldLeaseIds)]
      )
    },

    async deleteItem (reportId) {
      await database.runAsync('DELETE FROM queueItems WHERE userId = ? AND reportId = ?', [userId, reportId])
    }
  }
}
