import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely'
import pg from 'pg'

const CONNECTION_TIMEOUT_MS = 10_000

// Byte sizes and row counts stay far below Number.MAX_SAFE_INTEGER.
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)

export function createPool (databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types
  })
  // Without both listeners, a dropped connection is an uncaught exception. The pool reconnects on demand.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')))
  pool.on('error', (error) => logger.debug({ err: error }, 'idle database connection removed from the pool'))
  return pool
}

export function createDatabase (pool) {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })]
  })
}
