import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js'

// An entry is what the field shows: the `text` as typed, and the `countryCode` that applies to a national number.

/** Returns the entry as international text, in E.164 form when it parses. A blank entry gives ''. */
export function getInternationalText ({ text, countryCode }) {
  const phoneNumber = parsePhoneNumberFromString(text, countryCode)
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
  const phoneNumber = parsePhoneNumberFromString(entry.text, entry.countryCode)
  if (!phoneNumber?.isPossible()) return entry

  const formattedEntry = {
    text: phoneNumber.formatInternational().replace(`+${phoneNumber.countryCallingCode}`, '').trim(),
    countryCode: findCountryCode(phoneNumber, entry.countryCode)
  }
  return getInternationalText(formattedEntry) === phoneNumber.number ? formattedEntry : entry
}
