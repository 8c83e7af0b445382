import assert from 'node:assert/strict'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { test } from 'node:test'
import { readConfig } from '../config.js'

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://sitereel@localhost/sitereel',
  PUBLIC_URL: 'https://reports.example.com/',
  MASTER_KEY: Buffer.alloc(32, 1).toString('base64'),
  STORAGE_URL: 'file:///var/lib/sitereel',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Sitereel <reports@example.com>'
}

const readConfigWith = (variables) => readConfig({ ...REQUIRED_VARIABLES, ...variables })

test('unset or blank optional variables take their defaults', () => {
  const { port, host, trustProxy, oidcProviders, allowedEmailDomains } = readConfigWith({ PORT: ' ', TRUST_PROXY: '' })

  assert.deepEqual([port, host, trustProxy, oidcProviders, allowedEmailDomains], [3000, '127.0.0.1', false, [], null])
})

test('publicUrl has no trailing slash', () => {
  assert.equal(readConfigWith().publicUrl, 'https://reports.example.com')
})

test('ALLOWED_EMAIL_DOMAINS accepts spaces, capitals and a leading @', () => {
  const config = readConfigWith({ ALLOWED_EMAIL_DOMAINS: 'Example.com, @example.org,' })

  assert.deepEqual(config.allowedEmailDomains, ['example.com', 'example.org'])
})

for (const [encoding, prefix] of [['UTF-8', ''], ['UTF-8 with a byte order mark', '\uFEFF']]) {
  test(`OIDC_PROVIDERS_PATH is read as JSON in ${encoding}`, async (t) => {
    const providers = [{ domains: ['example.com'], issuer: 'https://id.example.com', clientId: 'a', clientSecret: 'b' }]
    const directory = await mkdtemp(path.join(tmpdir(), 'sitereel-config-'))
    t.after(() => rm(directory, { recursive: true }))
    const filePath = path.join(directory, 'providers.json')
    await writeFile(filePath, prefix + JSON.stringify(providers))

    assert.deepEqual(readConfigWith({ OIDC_PROVIDERS_PATH: filePath }).oidcProviders, providers)
  })
}

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`a missing ${name} is named`, () => {
    assert.throws(() => readConfigWith({ [name]: undefined }), { message: `invalid configuration: ${name}: is not set` })
  })
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/sitereel'],
  ['PUBLIC_URL', 'reports.example.com'],
  ['PUBLIC_URL', 'https://example.com/reports'],
  ['MASTER_KEY', Buffer.alloc(16).toString('base64')],
  ['STORAGE_URL', '/var/lib/sitereel'],
  ['STORAGE_URL', 's3://bucket/prefix'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['MAIL_FROM', 'Sitereel'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['SMS_WEBHOOK_URL', 'sms.example.com'],
  ['OIDC_PROVIDERS_PATH', '/absent/providers.json'],
  ['ALLOWED_EMAIL_DOMAINS', 'maya@example.com']
]) {
  test(`${name}=${value} is named as invalid`, () => {
    assert.throws(() => readConfigWith({ [name]: value }), new RegExp(`invalid configuration: ${name}`))
  })
}
