import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js'

// An entry is what the field shows: the `text` as typed, and the `countryCode` that applies to a national number.

function parseEntry ({ text, countryCode }) {
  // The parser drops a final letter, and the digits before it can be someone else's number.
  const hasLetterAfterDigit = /\d[a-z]/i.test(text)
  return hasLetterAfterDigit ? undefined : parsePhoneNumberFromString(text, countryCode)
}

/** Returns the entry as international text, in E.164 form when it parses. A blank entry gives ''. */
export function getInternationalText ({ text, countryCode }) {
  const phoneNumber = parseEntry({ text, countryCode })
  if (phoneNumber) return phoneNumber.number
  if (text.trim() === '' || text.includes('+')) return text.trim()
  return `+${getCountryCallingCode(countryCode)}${text.trim()}`
}

function findCountryCode (phoneNumber, currentCountryCode) {
  // Several countries can share a calling code, and then the selected one stays.
  if (phoneNumber.countryCallingCode === getCountryCallingCode(currentCountryCode)) return currentCountryCode
  return phoneNumber.country ?? phoneNumber.getPossibleCountries()[0] ?? currentCountryCode
}

/** Moves a typed calling code into `countryCode` and groups the digits, unless that would change the number. */
export function formatEntry (entry) {
  const phoneNumber = parseEntry(entry)
  if (!phoneNumber?.isPossible()) return entry

  const formattedEntry = {
    text: phoneNumber.formatInternational().replace(`+${phoneNumber.countryCallingCode}`, '').trim(),
    countryCode: findCountryCode(phoneNumber, entry.countryCode)
  }
  return getInternationalText(formattedEntry) === phoneNumber.number ? formattedEntry : entry
}
