import assert from 'node:assert/strict'
import { test } from 'node:test'
import { allowBlank, createContactSchema, createTextSchema, emailSchema } from '../fields.js'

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
  'maya',
  'maya@example',
  'maya..okafor@example.com',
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

test('emailSchema accepts an address in a script with combining marks', () => {
  assert.equal(emailSchema.parse('संपर्क@उदाहरण.example'), 'संपर्क@उदाहरण.example')
})

test('a required text schema rejects a text of invisible characters', () => {
  const { error } = createTextSchema({ maxLength: 80, requiredMessage: 'Enter a name.' }).safeParse('\u200B \u200E')

  assert.equal(error.issues[0].message, 'Enter a name.')
})

test('allowBlank parses a text of invisible characters to null', () => {
  assert.equal(allowBlank(createTextSchema({ maxLength: 80 })).parse('\u200B\u0001'), null)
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
