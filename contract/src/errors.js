export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_code: 400,
  invalid_receipt: 400,
  limit_exceeded: 400,
  unauthorized: 401,
  entitlement_expired: 402,
  account_disabled: 403,
  domain_not_allowed: 403,
  sso_required: 403,
  not_found: 404,
  sso_not_configured: 404,
  report_immutable: 409,
  report_not_published: 409,
  report_expired: 410,
  payload_too_large: 413,
  unsupported_image: 415,
  unsupported_media_type: 415,
  integrity_mismatch: 422,
  unsupported_video: 422,
  rate_limited: 429,
  internal_error: 500,
  billing_unavailable: 503,
  service_unavailable: 503
}

/** An error response of the API. The server throws it, and the app's client throws it again. */
export class ApiError extends Error {
  /** `fields` maps a request field to its message, for `validation_failed`. */
  constructor (code, message, { fields, cause } = {}) {
    super(message, { cause })
    this.name = 'ApiError'
    this.code = code
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code]
    this.fields = fields
  }
}
