import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import path from 'node:path'
import { test } from 'node:test'
import { findFreePort } from '../../../server/test-support/testEnvironment.js'

const EPHEMERAL_PORTS = { PORT: 0, CONTROLS_PORT: 0, PREVIEW_PORT: 0, INBOX_PORT: 0, SMTP_PORT: 0 }

function assertFailsWithLine (variables, expectedLine) {
  const { status, stderr } = spawnSync(process.execPath, [path.join(import.meta.dirname, '../main.js')], {
    env: { PATH: process.env.PATH, ...EPHEMERAL_PORTS, ...variables },
    encoding: 'utf8',
    timeout: 60_000
  })
  assert.deepEqual({ status, stderr }, { status: 1, stderr: `sitereel: ${expectedLine}\n` })
}

test('a missing FFmpeg is reported in one line', () => {
  assertFailsWithLine({ PATH: import.meta.dirname }, 'ffmpeg is not on PATH. Install FFmpeg and run this again.')
})

test('a busy port is reported in one line', async (t) => {
  const listener = createServer().listen(0, '127.0.0.1')
  t.after(() => listener.close())
  await once(listener, 'listening')
  const { port } = listener.address()

  assertFailsWithLine({ INBOX_PORT: port }, `port ${port} is in use (EADDRINUSE). Free it, or set INBOX_PORT to another.`)
})

test('an unreachable database is reported in one line without its password', async () => {
  const host = `127.0.0.1:${await findFreePort()}`

  assertFailsWithLine(
    { DATABASE_URL: `postgres://maya:secret@${host}/sitereel` },
    `cannot use PostgreSQL at ${host} (connect ECONNREFUSED ${host}). Start it, or set DATABASE_URL.`
  )
})
