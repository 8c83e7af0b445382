import { format } from 'node:util'

let messages

function recordMessage (...values) {
  messages.push(format(...values))
}

/** Lets the current test call console.error, and returns the spy that records those calls. */
export function allowConsoleErrors () {
  return jest.spyOn(console, 'error').mockImplementation(() => {})
}

beforeEach(() => {
  messages = []
  jest.spyOn(console, 'error').mockImplementation(recordMessage)
  jest.spyOn(console, 'warn').mockImplementation(recordMessage)
})

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`)
})
