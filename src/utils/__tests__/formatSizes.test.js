import { formatSize, formatSizeProgress } from '../formatSizes.js'

const MEBIBYTE = 1024 ** 2

test.each([
  [0, '0 KB'],
  [320 * 1024, '320 KB'],
  [MEBIBYTE - 1, '1 MB'],
  [4.6 * MEBIBYTE, '4.6 MB'],
  [44.4 * MEBIBYTE, '44 MB'],
  [1536 * MEBIBYTE, '1.5 GB']
])('formatSize formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected)
})

test('formatSizeProgress gives both amounts in the unit of the total', () => {
  expect(formatSizeProgress(MEBIBYTE / 2, 44 * MEBIBYTE)).toBe('0.5 of 44 MB')
})
