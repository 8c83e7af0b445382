import { startLoopbackServer } from '../loopbackServer.js'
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

  const server = await startLoopbackServer((request, body, response) => answerCall(parseCall(request, body), response))
  store.url = server.url

  return {
    ...server,
    ...createControls(store),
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
    }
  }
}
