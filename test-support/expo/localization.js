const DEFAULT_SETTINGS = { regionCode: 'GB', timeZone: 'Europe/London', uses24hourClock: true }

export const fakeLocalization = {
  ...DEFAULT_SETTINGS,
  reset () {
    Object.assign(this, DEFAULT_SETTINGS)
  }
}

export function getLocales () {
  const { regionCode } = fakeLocalization
  return [{ languageTag: regionCode ? `en-${regionCode}` : 'en', languageCode: 'en', regionCode }]
}

export function getCalendars () {
  const { timeZone, uses24hourClock } = fakeLocalization
  return [{ calendar: 'gregory', timeZone, uses24hourClock }]
}
