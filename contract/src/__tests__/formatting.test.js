import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatCoordinates, formatTimeCode, getInitials } from '../formatting.js'

for (const [name, expected] of [['Maya Okafor', 'MO'], ['anne de la tour', 'AT'], ['(Office) 🏠', 'O'], ['🏠', '?']]) {
  test(`getInitials returns '${expected}' for '${name}'`, () => {
    assert.equal(getInitials(name), expected)
  })
}

test('formatTimeCode rounds down and pads the seconds', () => {
  assert.equal(formatTimeCode(125.9), '2:05')
})

test('formatCoordinates writes five decimals and a minus sign', () => {
  assert.equal(formatCoordinates({ lat: 0, lng: -1.552314 }), '0.00000, −1.55231')
})

test('formatCoordinates writes no sign for a negative value that rounds to zero', () => {
  assert.equal(formatCoordinates({ lat: 51.4779, lng: -0.000001 }), '51.47790, 0.00000')
})
