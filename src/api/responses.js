import { ApiError } from '@sitereel/contract'
import { z } from 'zod'
import { TransportError } from './errors.js'

const errorBodySchema = z.object({
  code: z.string().regex(/^[a-z_]+$/),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional()
})

function parseBody ({ status, body }, schema) {
  try {
    return schema.parse(status === 204 ? {} : JSON.parse(body))
  } catch (cause) {
    const message = `response with status ${status} does not match the API's schema`
    throw new TransportError('unexpected_response', message, { statusCode: status, cause })
  }
}

/**
 * Returns the body of `response` (`{ status, body }`, where `body` is text) or throws its error. The body must
 * match `schema`, because a captive portal answers 200 to any request.
 */
export function parseResponse (response, schema) {
  if (response.status >= 200 && response.status < 300) return parseBody(response, schema)

  const { code, message, fields } = parseBody(response, errorBodySchema)
  const error = new ApiError(code, message, { fields })
  // A newer server may send a code that this build's catalogue lacks.
  error.statusCode = response.status
  throw error
}
