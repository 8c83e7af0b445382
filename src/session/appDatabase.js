import { openDatabaseAsync } from 'expo-sqlite'
import { migrateDatabase } from '../database/index.js'

export async function openAppDatabase () {
  const database = await openDatabaseAsync('sitereel.db')
  await migrateDatabase(database)
  return database
}
