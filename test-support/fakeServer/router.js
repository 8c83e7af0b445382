import { parse as parseQuery } from 'node:querystring'
import { ApiError } from '@sitereel/contract'
import { ZodError } from 'zod'
import { accountRoutes } from './accountRoutes.js'
import { authRoutes } from './authRoutes.js'
import { reportRoutes } from './reportRoutes.js'
import { uploadRoutes } from './uploadRoutes.js'

const HANDLERS_BY_ROUTE = { ...authRoutes, ...accountRoutes, ...reportRoutes, ...uploadRoutes }

export function assertRoute (route) {
  if (!HANDLERS_BY_ROUTE[route]) {
    throw new Error(`route "${route}" is not one of: ${Object.keys(HANDLERS_BY_ROUTE).join(', ')}`)
  }
}

function matchRoute (method, path) {
  for (const route of Object.keys(HANDLERS_BY_ROUTE)) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`)
    if (match) return { route, params: { ...match.groups } }
  }
  return { route: null, params: {} }
}

/** Describes `request`, whose body is `bytes`, as `{ route, path, params, query, headers, token, body }`. */
export function parseCall ({ method, url, headers }, bytes) {
  const [path, queryString] = url.split('?')
  return {
    ...matchRoute(method, path),
    path,
    query: { ...parseQuery(queryString) },
    headers,
    token: headers.authorization?.replace('Bearer ', ''),
    body: headers['content-type']?.startsWith('application/json') ? JSON.parse(bytes) : bytes
  }
}

function runHandler (store, call, response) {
  if (!call.route) throw new ApiError('not_found', `no route matches ${call.path}`)
  const account = store.accountsByToken.get(call.token)
  if (!account && !authRoutes[call.route]) throw new ApiError('unauthorized', 'token is missing or revoked')
  try {
    return HANDLERS_BY_ROUTE[call.route]({ ...call, store, account, response })
  } catch (error) {
    if (!(error instanceof ZodError)) throw error
    const fields = Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]))
    throw new ApiError('validation_failed', 'request body is invalid', { fields })
  }
}

/** Sets the status of `response` for `error` and returns its body. */
export function serializeError ({ statusCode, code, message, fields }, response) {
  response.statusCode = statusCode
  return JSON.stringify({ code, message, fields })
}

/** Applies `call` to `store`, sets the status of `response` and returns its body. */
export function handleCall (store, call, response) {
  try {
    return JSON.stringify(runHandler(store, call, response))
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return serializeError(error, response)
  }
}
