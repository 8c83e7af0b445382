import { HTTP_STATUS_BY_ERROR_CODE } from '@sitereel/contract'
import { getErrorMessage } from '../errorMessages.js'

const FALLBACK_TITLE = 'Something went wrong'

test.each(Object.keys(HTTP_STATUS_BY_ERROR_CODE))('API error code %s has its own message', (code) => {
  expect(getErrorMessage(code).title).not.toBe(FALLBACK_TITLE)
})

test.each([undefined, 'ERR_NATIVE', 'constructor'])('unknown code %s gets the fallback message', (code) => {
  expect(getErrorMessage(code).title).toBe(FALLBACK_TITLE)
})
