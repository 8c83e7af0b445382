import { formatTimeLeft } from '../timeLeft.js'

test.each([
  [1, 'About 5 s left'],
  [12_000, 'About 15 s left'],
  [56_000, 'About 1 min left'],
  [470_000, 'About 8 min left']
])('%d remaining bytes at 1,000 bytes a second give "%s"', (remainingBytes, expected) => {
  expect(formatTimeLeft({ sentBytes: 4000, elapsedMs: 4000, remainingBytes })).toBe(expected)
})

test.each([
  ['in the first 2 s', { sentBytes: 4000, elapsedMs: 1000, remainingBytes: 9000 }],
  ['before any byte is sent', { sentBytes: 0, elapsedMs: 4000, remainingBytes: 9000 }],
  ['after the last byte', { sentBytes: 4000, elapsedMs: 4000, remainingBytes: 0 }]
])('there is no estimate %s', (description, sample) => {
  expect(formatTimeLeft(sample)).toBeNull()
})
