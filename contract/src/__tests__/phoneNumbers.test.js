import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getPhoneNumberError, normalizePhoneNumber } from '../phoneNumbers.js'

for (const text of ['+44 (0)7400 123456', '(+44) 7400 123456', 'tel:+44-7400-123456', '+44 7400 123456 (mobile)']) {
  test(`normalizePhoneNumber returns the E.164 form of '${text}'`, () => {
    assert.equal(normalizePhoneNumber(text), '+447400123456')
  })
}

for (const text of ['+91', '07400 123456', '+49 151 2345678O']) {
  test(`normalizePhoneNumber returns null for '${text}'`, () => {
    assert.equal(normalizePhoneNumber(text), null)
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
