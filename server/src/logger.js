import pino from 'pino'

const SECRET_IN_URL_PATTERN = /(\/r\/|[?&](?:code|state)=)[\w.~%-]+/g

// The route's pattern replaces the URL, which can hold a public token or a sign-on code.
function serializeRequest (request) {
  return { method: request.method, route: request.routeOptions.url }
}

// Other properties can hold secrets: a PostgreSQL error's `detail` quotes the failing row.
function serializeError (error) {
  if (!(error instanceof Error)) return error
  const { name, code, message, stack, cause } = error
  return { type: name, code, message, stack, cause: serializeError(cause) }
}

/** `destination` defaults to standard output. */
export function createLogger (destination) {
  return pino({
    serializers: { req: serializeRequest, err: serializeError },
    // Messages of libraries and of remote servers can quote a URL.
    hooks: { streamWrite: (line) => line.replace(SECRET_IN_URL_PATTERN, '$1[redacted]') }
  }, destination)
}
