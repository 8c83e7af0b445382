import { createSmsSender } from './alerts/smsSender.js'
import { systemClock } from './clock.js'
import { rethrowWithVariable } from './config.js'
import { runWithLock } from './database/advisoryLocks.js'
import { createDatabase, createPool } from './database/connection.js'
import { migrateDatabase } from './database/migrateDatabase.js'
import { migrateJobQueue } from './jobs/worker.js'
import { createLogger } from './logger.js'
import { createMailer } from './mail/mailer.js'
import { createMapRenderer } from './map/mapRenderer.js'
import { openKeyring } from './storage/keyring.js'
import { createObjectStore } from './storage/objectStore.js'

function runMigrations ({ database, pool, lockPool, logger }) {
  // Servers that start together on a new database would race to create the migration tables.
  return runWithLock(lockPool, 'migrations', async () => {
    await migrateJobQueue({ pool, logger })
    await migrateDatabase(database)
  })
}

/** Migrates the database first, because it holds the keyring's root key. `overrides` replace dependencies. */
export async function createDependencies (config, overrides = {}) {
  const logger = overrides.logger ?? createLogger()
  const pool = createPool(config.databaseUrl, logger)
  // A job that held its lock on a connection of `pool` could wait forever for a second one.
  const lockPool = createPool(config.databaseUrl, logger)
  const database = createDatabase(pool)
  await runMigrations({ database, pool, lockPool, logger }).catch(rethrowWithVariable('DATABASE_URL'))

  return {
    config,
    clock: systemClock,
    logger,
    database,
    pool,
    lockPool,
    keyring: await openKeyring(database, config.masterKey),
    objectStore: await createObjectStore(config.storageUrl).catch(rethrowWithVariable('STORAGE_URL')),
    mailer: createMailer(config),
    smsSender: createSmsSender(config),
    receiptVerifier: null,
    mapRenderer: await createMapRenderer(config),
    ...overrides
  }
}

export async function closeDependencies ({ database, lockPool, mailer }) {
  mailer.close()
  await Promise.all([database.destroy(), lockPool.end()])
}
