import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatDateTime, formatLongDateTime, formatUtcTimestamp } from '../dates.js'

const DATE = new Date('2027-09-15T00:08:04Z')

const EXPECTED_TEXT_BY_TIME_ZONE = {
  UTC: '15 Sep 2027, 00:08 UTC',
  'Europe/London': '15 Sep 2027, 01:08 BST',
  'America/Los_Angeles': '14 Sep 2027, 17:08 PDT',
  'Australia/Sydney': '15 Sep 2027, 10:08 AEST',
  'Asia/Kathmandu': '15 Sep 2027, 05:53 GMT+5:45'
}

for (const [timeZone, expectedText] of Object.entries(EXPECTED_TEXT_BY_TIME_ZONE)) {
  test(`formatDateTime gives the time and the zone name of ${timeZone}`, () => {
    assert.equal(formatDateTime(DATE, timeZone), expectedText)
  })
}

test('formatLongDateTime gives the weekday in the time zone', () => {
  assert.equal(formatLongDateTime(DATE, 'America/Los_Angeles'), 'Tuesday 14 September 2027, 17:08 PDT')
})

test('formatUtcTimestamp includes seconds', () => {
  assert.equal(formatUtcTimestamp(DATE), '15 Sep 2027, 00:08:04 UTC')
})
