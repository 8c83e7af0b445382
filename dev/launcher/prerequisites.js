import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { promisify } from 'node:util'
import pg from 'pg'

export async function assertFfmpegInstalled () {
  try {
    await promisify(execFile)('ffmpeg', ['-version'])
  } catch (cause) {
    throw new Error('ffmpeg is not on PATH. Install FFmpeg and run this again.', { cause })
  }
}

export async function assertPortFree (variableName, port) {
  const probe = createServer().listen(port)
  try {
    await once(probe, 'listening')
  } catch (cause) {
    throw new Error(`port ${port} is in use (${cause.code}). Free it, or set ${variableName} to another.`, { cause })
  }
  await once(probe.close(), 'close')
}

export async function createDatabaseIfMissing (databaseUrl) {
  const url = new URL(databaseUrl)
  const databaseName = decodeURIComponent(url.pathname.slice(1))
  url.pathname = '/postgres'

  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 })
  try {
    await client.connect()
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName])
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(databaseName)}`)
  } catch (cause) {
    const reason = cause.message || cause.code
    throw new Error(`cannot use PostgreSQL at ${url.host} (${reason}). Start it, or set DATABASE_URL.`, { cause })
  } finally {
    await client.end()
  }
}
