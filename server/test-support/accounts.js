import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { signInUser } from '../src/auth/signIn.js'

export function createUniqueEmail (domain = 'example.com') {
  return `${randomUUID()}@${domain}`
}

export function getSignInCode (message) {
  return message.subject.replace(/\D/g, '')
}

/**
 * Signs in as `email` and saves a profile, which `profile` overrides. It skips the emailed code, so
 * that a test with many users stays under the limit of codes per IP address.
 */
export async function signIn (server, { email = createUniqueEmail(), ...profile } = {}) {
  const { token } = await signInUser(server.dependencies, email)
  const client = server.createClient(token)
  const response = await client.put('/me', { name: 'Maya Okafor', email, ...profile })
  assert.equal(response.statusCode, 200, response.body.message)
  return { token, user: response.body, client }
}

/** Requests a sign-in code for `email`, and reads it from the message that the SMTP listener received. */
export async function requestSignInCode ({ client, smtp }, email) {
  const response = await client.post('/auth/code', { email })
  assert.equal(response.statusCode, 202, response.body.message)
  return getSignInCode(await smtp.waitForMessage(email, ({ subject }) => subject.endsWith('is your Sitereel code')))
}

/** Signs in over HTTP and SMTP alone, and resolves to the response of POST /auth/verify. */
export async function signInWithCode (server, email = createUniqueEmail()) {
  return server.client.post('/auth/verify', { email, code: await requestSignInCode(server, email) })
}

export async function createRecipient (client, { id = randomUUID(), ...overrides } = {}) {
  const response = await client.put(`/recipients/${id}`, { name: 'Tom Reeve', email: createUniqueEmail(), ...overrides })
  assert.equal(response.statusCode, 200, response.body.message)
  return response.body
}

/** Sends a plain PNG of the colour `background` as the logo, and resolves to the response. */
export async function putLogo (client, background = 'green') {
  const bytes = await sharp({ create: { width: 64, height: 32, channels: 4, background } }).png().toBuffer()
  return client.put('/me/logo', bytes, { headers: { 'content-type': 'image/png' } })
}

/** Asserts that putLogo succeeds, and resolves to the user. */
export async function uploadLogo (client, background) {
  const response = await putLogo(client, background)
  assert.equal(response.statusCode, 200, response.body.message)
  return response.body
}
