import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getPhoneNumberError, normalizePhoneNumber } from '../phoneNumbers.js'

for (const [text, expected] of [
  ['07400 123456', '+447400123456'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['0044 7400 123456', '+447400123456'],
  ['+34 612 34 56 78', '+34612345678'],
  ['tel:+44-7400-123456', '+447400123456'],
  ['+91', null]
]) {
  test(`normalizePhoneNumber returns ${expected} for '${text}' in region GB`, () => {
    assert.equal(normalizePhoneNumber(text, 'GB'), expected)
  })
}

test('normalizePhoneNumber ignores the direction marks and non-breaking spaces of a copied number', () => {
  assert.equal(normalizePhoneNumber('\u202A+44\u00A07400\u00A0123456\u202C'), '+447400123456')
})

for (const [text, expected] of [
  ['+44 7700 9007', 'This number is too short.'],
  ['+44 7700 900764 123', 'This number is too long.'],
  ['07400 123456', 'Start with the country code, like +44.']
]) {
  test(`getPhoneNumberError names the cause for '${text}'`, () => {
    assert.equal(getPhoneNumberError(text), expected)
  })
}
