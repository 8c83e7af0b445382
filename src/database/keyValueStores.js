const DEVICE_USER_ID = ''

/** JSON values of one user. `getValue` resolves to null for an unknown key. */
export function createCacheStore (database, userId) {
  return {
    async getValue (key) {
      const row = await database.getFirstAsync('SELECT value FROM keyValues WHERE userId = ? AND key = ?', [userId, key])
      return row ? JSON.parse(row.value) : null
    },

    async setValue (key, value) {
      await database.runAsync(
        'INSERT OR REPLACE INTO keyValues (userId, key, value) VALUES (?, ?, ?)',
        [userId, key, JSON.stringify(value)]
      )
    },

    async deleteValue (key) {
      await database.runAsync('DELETE FROM keyValues WHERE userId = ? AND key = ?', [userId, key])
    }
  }
}

/** JSON values of the device, which outlive a sign-out. */
export function createSettingsStore (database) {
  return createCacheStore(database, DEVICE_USER_ID)
}
