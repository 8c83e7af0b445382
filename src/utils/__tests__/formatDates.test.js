import { fakeLocalization } from '../../../test-support/expo/localization.js'
import { formatDateTime, formatLongDate, formatTime } from '../formatDates.js'

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-06-16T10:00') }))
afterEach(() => jest.useRealTimers())

test.each([
  ['2027-06-16T00:05', 'Today, 00:05'],
  ['2027-06-15T23:59', 'Yesterday, 23:59'],
  ['2027-06-14T15:20', 'Mon 14 Jun, 15:20'],
  ['2026-12-31T08:00', '31 Dec 2026, 08:00']
])('formatDateTime formats %s as "%s"', (date, expected) => {
  expect(formatDateTime(date)).toBe(expected)
})

test('formatTime follows a 12-hour clock setting', () => {
  fakeLocalization.uses24hourClock = false

  expect(formatTime('2027-06-14T15:20')).toBe('3:20 PM')
})

test('formatLongDate spells out the month', () => {
  expect(formatLongDate('2028-06-14T12:00')).toBe('14\u00a0June\u00a02028')
})
