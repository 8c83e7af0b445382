import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createContactSchema, createTextSchema, emailSchema } from '../fields.js'

for (const text of [
  ' Maya@Example.com ',
  'Maya Okafor <maya@example.com>',
  '"Okafor, Maya" <maya@example.com>;',
  'mailto:maya@example.com',
  'maya@example.com.',
  '\u200Bmaya＠example.com'
]) {
  test(`emailSchema extracts the address from ${JSON.stringify(text)}`, () => {
    assert.equal(emailSchema.parse(text), 'maya@example.com')
  })
}

for (const text of [
  'maya@example',
  'maya@example.com, tom@example.com',
  'Maya <maya@example.com>, Tom <tom@example.com>',
  'maya@example.com\r\nBcc: tom@example.com'
]) {
  test(`emailSchema rejects ${JSON.stringify(text)}`, () => {
    assert.equal(emailSchema.safeParse(text).success, false)
  })
}

test('emailSchema replaces the curly apostrophe that an iPhone keyboard types', () => {
  assert.equal(emailSchema.parse('o’brien@example.com'), "o'brien@example.com")
})

test('a text schema counts an emoji as one character', () => {
  assert.equal(createTextSchema({ maxLength: 2 }).parse('🏠🏠'), '🏠🏠')
})

test('a multiline text schema counts CRLF as one character', () => {
  assert.equal(createTextSchema({ maxLength: 3, isMultiline: true }).parse('a\r\nb'), 'a\nb')
})

test('a single-line text schema replaces a line break with a space', () => {
  assert.equal(createTextSchema({ maxLength: 3 }).parse('a\r\nb'), 'a b')
})

test('a text schema removes NUL and unpaired surrogates', () => {
  assert.equal(createTextSchema({ maxLength: 4 }).parse('a\u0000\uD83Cb'), 'ab')
})

test('a contact schema rejects a blank email with a blank phone', () => {
  const { error } = createContactSchema({}).safeParse({ email: ' ', phone: '' })

  assert.equal(error.issues[0].message, 'Add a phone number or an email.')
})
