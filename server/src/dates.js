// Each locale abbreviates only its own region's time zones, and writes the others as 'GMT+9'.
const ABBREVIATION_LOCALES = ['en-US', 'en-GB', 'en-AU', 'en-IN', 'en-ZA']

const FORMAT_OPTIONS = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
  timeZoneName: 'short'
}

// Creating a formatter costs far more than using one, and a page can hold 1,000 dates.
const formatterCache = new Map()

function getParts (date, timeZone, locale = 'en-US') {
  const cacheKey = `${locale} ${timeZone.toLowerCase()}`
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS, timeZone }))
  }
  return Object.fromEntries(formatterCache.get(cacheKey).formatToParts(date).map(({ type, value }) => [type, value]))
}

function getTimeZoneName (date, timeZone) {
  for (const locale of ABBREVIATION_LOCALES) {
    const { timeZoneName } = getParts(date, timeZone, locale)
    if (/^[A-Z]+$/.test(timeZoneName)) return timeZoneName
  }
  return getParts(date, timeZone).timeZoneName
}

/** '09:38 BST' */
export function formatTime (date, timeZone) {
  const { hour, minute } = getParts(date, timeZone)
  return `${hour}:${minute} ${getTimeZoneName(date, timeZone)}`
}

/** '15 Jun 2027' */
function formatShortDate (date, timeZone) {
  const { day, month, year } = getParts(date, timeZone)
  return `${day} ${month.slice(0, 3)} ${year}`
}

/** '15 June 2027' */
export function formatLongDate (date, timeZone) {
  const { day, month, year } = getParts(date, timeZone)
  return `${day} ${month} ${year}`
}

/** '15 Jun 2027, 09:38 BST' */
export function formatDateTime (date, timeZone) {
  return `${formatShortDate(date, timeZone)}, ${formatTime(date, timeZone)}`
}

/** 'Tuesday 15 June 2027, 09:38 BST' */
export function formatLongDateTime (date, timeZone) {
  return `${getParts(date, timeZone).weekday} ${formatLongDate(date, timeZone)}, ${formatTime(date, timeZone)}`
}

/** '15 Jun 2027, 08:38:04 UTC' */
export function formatUtcTimestamp (date) {
  const { hour, minute, second } = getParts(date, 'UTC')
  return `${formatShortDate(date, 'UTC')}, ${hour}:${minute}:${second} UTC`
}
