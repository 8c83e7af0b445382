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
