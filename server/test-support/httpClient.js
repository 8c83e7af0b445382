const REQUEST_TIMEOUT_MS = 120_000

function encodeBody (body) {
  if (body === undefined || body instanceof URLSearchParams) return { body }
  const isBinary = body instanceof Uint8Array || body[Symbol.asyncIterator] !== undefined
  if (isBinary) return { body, headers: { 'content-type': 'application/octet-stream' } }
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } }
}

async function decodeBody (response) {
  const contentType = response.headers.get('content-type') ?? ''
  const bytes = Buffer.from(await response.arrayBuffer())
  if (contentType.startsWith('text/')) return { bytes, body: bytes.toString() }
  const isJson = contentType.startsWith('application/json') && bytes.length > 0
  return { bytes, body: isJson ? JSON.parse(bytes) : bytes }
}

/**
 * A client that resolves to `{ statusCode, headers, body, bytes }` for every status, and follows no redirect.
 * A request body is a JSON value, URLSearchParams, a Buffer or a stream.
 */
export function createHttpClient (baseUrl, token) {
  async function sendRequest (method, path, body, { headers } = {}) {
    const encoded = encodeBody(body)
    const response = await fetch(new URL(path, baseUrl), {
      method,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...encoded.headers, ...headers },
      body: encoded.body,
      duplex: 'half',
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    })
    return { statusCode: response.status, headers: Object.fromEntries(response.headers), ...await decodeBody(response) }
  }

  return {
    sendRequest,
    get: (path, options) => sendRequest('GET', path, undefined, options),
    head: (path, options) => sendRequest('HEAD', path, undefined, options),
    delete: (path, options) => sendRequest('DELETE', path, undefined, options),
    post: (path, body, options) => sendRequest('POST', path, body, options),
    put: (path, body, options) => sendRequest('PUT', path, body, options),
    patch: (path, body, options) => sendRequest('PATCH', path, body, options)
  }
}
