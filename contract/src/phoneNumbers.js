import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js'

const MESSAGE_BY_LENGTH_ERROR = {
  TOO_SHORT: 'This number is too short.',
  // Between two possible lengths, which is where typing stopped early.
  INVALID_LENGTH: 'This number is too short.',
  TOO_LONG: 'This number is too long.',
  INVALID_COUNTRY: 'Start with the country code, like +44.'
}

// The parser drops a final 'O' typed for '0', and the digits before it can be someone else's number.
const TRAILING_LETTERS_PATTERN = /\d[a-z]+$/i

// A number copied from a contacts app is wrapped in invisible direction marks.
const removeFormatCharacters = (text) => text.normalize('NFKC').replace(/\p{Cf}/gu, '')

/** Returns the international number `text` in E.164 form, or null. */
export function normalizePhoneNumber (text) {
  const visibleText = removeFormatCharacters(text)
  if (TRAILING_LETTERS_PATTERN.test(visibleText)) return null
  const phoneNumber = parsePhoneNumberFromString(visibleText)
  // isPossible() checks the length only, so number ranges newer than the metadata pass.
  return phoneNumber?.isPossible() ? phoneNumber.number : null
}

/** Returns the user's message for a `text` that normalizePhoneNumber rejects. */
export function getPhoneNumberError (text) {
  const lengthError = validatePhoneNumberLength(removeFormatCharacters(text))
  return MESSAGE_BY_LENGTH_ERROR[lengthError] ?? 'Enter a full phone number.'
}

/** Formats '+447700900142' as '+44 7700 900142'. */
export function formatPhoneNumber (e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational()
}
