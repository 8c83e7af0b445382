import { createHash, randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { networkInterfaces } from 'node:os'
import path from 'node:path'

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../.data')

function readOrCreateMasterKey () {
  const keyPath = path.join(DATA_DIRECTORY, 'master.key')
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true })
    writeFileSync(keyPath, randomBytes(32).toString('base64'), { mode: 0o600 })
  }
  return readFileSync(keyPath, 'utf8')
}

function findLanAddress () {
  return Object.values(networkInterfaces()).flat().find(({ family, internal }) => family === 'IPv4' && !internal)?.address
}

export function readSettings (env) {
  const masterKey = readOrCreateMasterKey()
  // A database opens only with its own key, so each checkout gets one, named after its key.
  const databaseName = `sitereel_dev_${createHash('sha256').update(masterKey).digest('hex').slice(0, 8)}`

  return {
    masterKey,
    databaseUrl: env.DATABASE_URL ?? `postgres://postgres@127.0.0.1:5432/${databaseName}`,
    storageDirectory: path.join(DATA_DIRECTORY, 'storage'),
    publicHost: env.PUBLIC_HOST ?? findLanAddress() ?? '127.0.0.1',
    ports: {
      PORT: Number(env.PORT ?? 3000),
      CONTROLS_PORT: Number(env.CONTROLS_PORT ?? 3001),
      PREVIEW_PORT: Number(env.PREVIEW_PORT ?? 8081),
      INBOX_PORT: Number(env.INBOX_PORT ?? 1080),
      SMTP_PORT: Number(env.SMTP_PORT ?? 1025)
    }
  }
}
