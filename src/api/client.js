import { ApiError } from '@sitereel/contract'
import axios from 'axios'
import { z } from 'zod'
import { TransportError } from './errors.js'
import { parseResponse } from './responses.js'

const REQUEST_TIMEOUT_MS = 30_000
const MIN_UPLINK_BYTES_PER_MS = 8
const emptyBodySchema = z.object({})

/** The axios options that send `bytes` as the body, with a timeout that a 64 kbit/s uplink meets. */
export function createBinaryBody (bytes, contentType) {
  return {
    data: bytes,
    headers: { 'Content-Type': contentType },
    timeout: REQUEST_TIMEOUT_MS + Math.ceil(bytes.byteLength / MIN_UPLINK_BYTES_PER_MS)
  }
}

function throwNetworkError (cause) {
  throw new TransportError('network_error', `request got no response: ${cause.message}`, { cause })
}

export function createClient ({ baseUrl, token, onUnauthorized, onReachabilityChange }) {
  const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {}
  const axiosInstance = axios.create({
    // React Native's XMLHttpRequest, the default, base64-encodes binary bodies on the JavaScript thread.
    adapter: 'fetch',
    baseURL: baseUrl,
    headers: authorizationHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null
  })

  async function receiveResponse (pendingResponse, { schema = emptyBodySchema, signal }) {
    try {
      const body = parseResponse(await pendingResponse.catch(throwNetworkError), schema)
      onReachabilityChange?.(true)
      return body
    } catch (error) {
      // A request that the caller aborted says nothing about the server.
      signal?.throwIfAborted()
      onReachabilityChange?.(error instanceof ApiError)
      if (error.code === 'unauthorized') onUnauthorized?.()
      throw error
    }
  }

  /** `schema` describes the response body; the other options are axios's. */
  function sendRequest (method, url, { schema, ...options } = {}) {
    const pendingResponse = axiosInstance.request({ method, url, ...options })
      .then(({ status, data }) => ({ status, body: data }))
    return receiveResponse(pendingResponse, { schema, signal: options.signal })
  }

  /** Sends a request through `transport({ url, headers, signal })`, which resolves to `{ status, body }`. */
  function sendWithTransport (transport, url, { schema, headers, signal }) {
    const request = { url: axiosInstance.getUri({ url }), headers: { ...authorizationHeaders, ...headers }, signal }
    return receiveResponse(transport(request), { schema, signal })
  }

  return { sendRequest, sendWithTransport }
}
