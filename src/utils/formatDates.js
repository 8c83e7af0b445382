import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { getCalendars } from 'expo-localization'

function formatDay (date) {
  if (isToday(date)) return 'Today'
  if (isYesterday(date)) return 'Yesterday'
  return format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy')
}

/** Formats `date` as '15:20' or '3:20 PM', by the phone's clock setting. */
export function formatTime (date) {
  return format(date, getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm')
}

/** Formats `date` as 'Today, 09:36' or 'Mon 14 Jun, 15:20'. */
export function formatDateTime (date) {
  return `${formatDay(date)}, ${formatTime(date)}`
}

/** Formats `date` as '14 June 2028', with no-break spaces. */
export function formatLongDate (date) {
  return format(date, 'd\u00a0MMMM\u00a0yyyy')
}

/** Formats `date` as '15 Jun'. */
export function formatShortDate (date) {
  return format(date, 'd MMM')
}
