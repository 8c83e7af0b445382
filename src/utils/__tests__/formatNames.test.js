import { formatNameList, getShortNames } from '../formatNames.js'

const createRecipients = (names) => names.map((name) => ({ name }))

test('getShortNames keeps the full names of recipients who share a first name', () => {
  const recipients = createRecipients(['Tom Reeve', 'Priya Shah', 'tom Baker'])

  expect(getShortNames(recipients)).toEqual(['Tom Reeve', 'Priya', 'tom Baker'])
})

test.each([
  [[], ''],
  [['Priya Shah'], 'Priya'],
  [['Priya Shah', 'Tom Reeve'], 'Priya and Tom'],
  [['Priya Shah', 'Tom Reeve', 'Dan Whitlock'], 'Priya, Tom and Dan'],
  [['Priya Shah', 'Tom Reeve', 'Dan Whitlock', 'Helen Marsh'], 'Priya, Tom and 2 others']
])('formatNameList formats %j as "%s"', (names, expected) => {
  expect(formatNameList(createRecipients(names))).toBe(expected)
})
