import { matchesSearch } from '../matchesSearch.js'

test.each(['roof café', 'CAFE', "o'brien", ''])('"%s" matches a job name', (query) => {
  expect(matchesSearch(['O’Brien’s Café – roof'], query)).toBe(true)
})

test('a query with one absent word does not match', () => {
  expect(matchesSearch(['Mill roof'], 'mill boiler')).toBe(false)
})

test('a null text does not match the word "null"', () => {
  expect(matchesSearch([null], 'null')).toBe(false)
})
