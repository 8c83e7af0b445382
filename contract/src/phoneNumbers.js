import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js'

const MESSAGE_BY_LENGTH_ERROR = {
  TOO_SHORT: 'This number is too short.',
  // Between two possible lengths, which is where typing stopped early.
  INVALID_LENGTH: 'This number is too short.',
  TOO_LONG: 'This number is too long.',
  INVALID_COUNTRY: 'Start with the country code, like +44.'
}

// A number copied from a contacts app is wrapped in invisible direction marks.
const removeFormatCharacters = (text) => text.normalize('NFKC').replace(/\p{Cf}/gu, '')

/** Returns `text` in E.164 form, or null. `countryCode` (ISO 3166) applies to a national number. */
export function normalizePhoneNumber (text, countryCode) {
  const phoneNumber = parsePhoneNumberFromString(removeFormatCharacters(text), countryCode)
  // isPossible() checks the length only, so number ranges newer than the metadata pass.
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

/** Returns the user's message for a `text` that normalizePhoneNumber rejects. */
export function getPhoneNumberError (text, countryCode) {
  const lengthError = validatePhoneNumberLength(removeFormatCharacters(text), countryCode)
  return MESSAGE_BY_LENGTH_ERROR[lengthError] ?? 'Enter a full phone number.'
}

/** Formats '+447700900142' as '+44 7700 900142'. */
export function formatPhoneNumber (e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational()
}
