import { ApiError } from '@sitereel/contract'
import { isImmutabilityViolation, isTransientDatabaseError } from '../database/databaseErrors.js'

/** `fields` maps each invalid request field to its message. */
export function createValidationError (fields) {
  const message = Object.entries(fields).map(([field, fieldMessage]) => `${field}: ${fieldMessage}`).join('; ')
  return new ApiError('validation_failed', message, { fields })
}

function getInvalidFields ({ validation, validationContext }) {
  const fields = {}
  for (const { instancePath, message } of validation) {
    fields[instancePath.split('/')[1] || validationContext] ??= message
  }
  return fields
}

/** Maps any error to one that is safe to send: an unexpected error's message stays in `cause`. */
export function toApiError (error) {
  if (error instanceof ApiError) return error
  if (error.validation) return createValidationError(getInvalidFields(error))
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message)
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message)
  if (error.statusCode < 500) return createValidationError({ request: error.message })
  if (isImmutabilityViolation(error)) return new ApiError('report_immutable', error.message)
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable', { cause: error })
  }
  return new ApiError('internal_error', 'internal server error', { cause: error })
}

export function logServerError (request, apiError) {
  if (apiError.statusCode >= 500) request.log.error({ err: apiError }, 'request failed')
}

export function sendJsonError (error, request, reply) {
  const apiError = error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
    ? new ApiError('payload_too_large', `request body exceeds the maximum of ${request.routeOptions.bodyLimit} bytes`)
    : toApiError(error)
  logServerError(request, apiError)
  const { statusCode, code, message, fields } = apiError
  return reply.code(statusCode).send({ code, message, fields })
}
