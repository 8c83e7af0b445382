import { isBetterFix } from '../location.js'

const START_TIME_MS = Date.parse('2027-06-15T09:00:00Z')

const createFix = (offsetS, accuracyM) => ({ timestampMs: START_TIME_MS + offsetS * 1000, accuracyM })

test.each([
  ['a fix from 2 minutes before the start is used', createFix(-120, 5), null, true],
  ['an older fix is not used', createFix(-121, 5), null, false],
  ['a fix of the recording replaces a more accurate one from before it', createFix(1, 65), createFix(-90, 5), true],
  ['a more accurate fix of the recording replaces an earlier one', createFix(9, 5), createFix(1, 65), true],
  ['a less accurate fix of the recording is ignored', createFix(9, 65), createFix(1, 5), false],
  ['a fix of unknown accuracy is ignored when the accuracy of another is known', createFix(9, null), createFix(1, 65), false]
])('%s', (title, fix, currentFix, expected) => {
  expect(isBetterFix(fix, currentFix, START_TIME_MS)).toBe(expected)
})
