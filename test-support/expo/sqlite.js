import { openTestDatabase } from '../sqlite.js'

const databasesByName = new Map()

/** As in expo-sqlite, a name that is already open gives the same connection. It outlives a restart of the app. */
export async function openDatabaseAsync (name) {
  if (!databasesByName.has(name)) databasesByName.set(name, openTestDatabase())
  return databasesByName.get(name)
}

export const fakeSqlite = {
  // The connections stay open, because an unmounted app can still have a write in flight.
  reset: () => databasesByName.clear()
}
