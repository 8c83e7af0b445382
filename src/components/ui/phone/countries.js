import { countries, getEmojiFlag } from 'countries-list'
import { getLocales } from 'expo-localization'
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js'
import { matchesSearch } from '../../../utils/matchesSearch.js'

const FALLBACK_COUNTRY_CODE = 'US'
const nameCollator = new Intl.Collator('en')

/** `code` is an ISO 3166 country code. */
export function getCountry (code) {
  return { code, name: countries[code].name, flag: getEmojiFlag(code), callingCode: `+${getCountryCallingCode(code)}` }
}

/** Returns the regions of the phone's locales, its own region first. Never empty. */
export function getDeviceCountryCodes () {
  const codes = getLocales().map((locale) => locale.regionCode).filter((code) => isSupportedCountry(code))
  return codes.length > 0 ? codes : [FALLBACK_COUNTRY_CODE]
}

function getSearchTerms ({ code, callingCode }) {
  const { name, native, alias = [] } = countries[code]
  return [name, native, ...alias, code, callingCode]
}

/** Returns the countries with a name or code that matches `query`, sorted by name. */
export function searchCountries (query) {
  return getCountries()
    .map(getCountry)
    .filter((country) => matchesSearch(getSearchTerms(country), query))
    .sort((first, second) => nameCollator.compare(first.name, second.name))
}
