import fs from 'node:fs/promises'
import path from 'node:path'
import { FileMigrationProvider, Migrator } from 'kysely'

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations')

export async function migrateDatabase (database) {
  const provider = new FileMigrationProvider({ fs, path, migrationFolder: MIGRATION_DIRECTORY })
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest()
  if (error) throw error
}
