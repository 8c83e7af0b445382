import { once } from 'node:events'
import { createServer } from 'node:http'
import { createControls } from './controls.js'
import { assertRoute, handleCall, parseCall } from './router.js'
import { createStore } from './store.js'

export { faults } from './faults.js'

const ANY_ROUTE = '*'

/** Starts an in-memory App API on a loopback port. A route is named as in 'PUT /reports/:id/segments/:index'. */
export async function startFakeServer () {
  const store = createStore()
  const calls = []
  let faultRules = []

  function answerCall (call, response) {
    calls.push(call)
    response.setHeader('Content-Type', 'application/json')
    const handle = (receivedCall) => handleCall(store, receivedCall, response)
    const rule = faultRules.find(({ route, times, when }) =>
      times > 0 && [ANY_ROUTE, call.route].includes(route) && when(call)
    )
    if (!rule) return response.end(handle(call))
    rule.times -= 1
    rule.fault({ call, response, handle })
  }

  // Without a keep-alive timeout, the server never closes a connection that a slow test is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const chunks = []
    request.on('data', (chunk) => chunks.push(chunk))
    request.on('end', () => answerCall(parseCall(request, Buffer.concat(chunks)), response))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  store.url = `http://127.0.0.1:${server.address().port}`

  return {
    ...createControls(store),
    url: store.url,
    calls,

    listCalls (route) {
      assertRoute(route)
      return calls.filter((call) => call.route === route)
    },

    /** Answers the next `times` calls of `route` ('*' for any) that satisfy `when(call)` with `fault`. */
    addFault (route, fault, { times = Infinity, when = () => true } = {}) {
      if (route !== ANY_ROUTE) assertRoute(route)
      faultRules.push({ route, fault, times, when })
    },

    clearFaults () {
      faultRules = []
    },

    async close () {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
