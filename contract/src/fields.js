import { z } from 'zod'
import { MAX_EMAIL_LENGTH } from './limits.js'
import { getPhoneNumberError, normalizePhoneNumber } from './phoneNumbers.js'

const INVALID_EMAIL_MESSAGE = 'Enter a full email, like name@example.com.'
// \p{M} covers the vowel signs of scripts such as Devanagari and Thai.
const LOCAL_PART_ATOM_PATTERN = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u
const DOMAIN_PATTERN = /^([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{Cs}]/u

export const idSchema = z.guid().toLowerCase()
export const timestampSchema = z.iso.datetime({ offset: true })
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'must be 64 lowercase hexadecimal digits')

/** Counts code points, as PostgreSQL does, so that an emoji is not two characters. */
function countCharacters (text) {
  return [...text].length
}

function isBlank (text) {
  return !text || !VISIBLE_CHARACTER_PATTERN.test(text)
}

function normalizeText (text, isMultiline) {
  if (isBlank(text)) return ''
  return text
    .replace(/\r\n|[\r\n\u2028\u2029]/g, isMultiline ? '\n' : ' ')
    .replaceAll('\t', ' ')
    // PostgreSQL stores neither NUL nor an unpaired surrogate.
    .replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, '')
    .trim()
}

/** Trimmed text without control characters. With `requiredMessage`, it may not be empty. */
export function createTextSchema ({ maxLength, requiredMessage, isMultiline = false }) {
  const schema = z.string(requiredMessage)
    .overwrite((text) => normalizeText(text, isMultiline))
    .refine((text) => countCharacters(text) <= maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`)
  return requiredMessage ? schema.min(1, requiredMessage) : schema
}

/** Parses an absent, null or blank string to null, and any other string with `schema`. */
export function allowBlank (schema) {
  return z.string().nullish().transform((text) => (isBlank(text) ? null : text.trim())).pipe(schema.nullable())
}

/** Reduces a pasted 'Name <address>', 'mailto:address' or 'address;' to the lowercase address. */
function normalizeEmail (text) {
  const address = text.match(/^[^<>]*<([^<>]+)>[\s.,;]*$/)?.[1] ?? text
  return address
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase()
    .replace(/^mailto:|[.,;]$/g, '')
}

function isEmailAddress (text) {
  const parts = text.split('@')
  if (parts.length !== 2) return false
  const [localPart, domain] = parts
  return localPart.split('.').every((atom) => LOCAL_PART_ATOM_PATTERN.test(atom)) && DOMAIN_PATTERN.test(domain)
}

export const emailSchema = z.string(INVALID_EMAIL_MESSAGE)
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .refine(isEmailAddress, INVALID_EMAIL_MESSAGE)

export const phoneSchema = z.string()
  .refine((text) => normalizePhoneNumber(text) !== null, { error: (issue) => getPhoneNumberError(issue.input) })
  .transform((text) => normalizePhoneNumber(text))

/** An object schema with `shape`, an optional `email` and an optional `phone`, of which one is required. */
export function createContactSchema (shape) {
  return z.object({ ...shape, email: allowBlank(emailSchema), phone: allowBlank(phoneSchema) })
    .refine(({ email, phone }) => email !== null || phone !== null, {
      path: ['email'],
      error: 'Add a phone number or an email.'
    })
}
