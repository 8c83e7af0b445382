import { Platform } from 'react-native'

// The system stops showing its dialog after this many refusals.
const MAX_REFUSAL_COUNT = Platform.OS === 'ios' ? 1 : 2

/** One runtime permission. It is granted until a test calls `setState`. */
export function createFakePermission () {
  let state

  function setState ({ status = 'granted', userAnswer = 'granted' } = {}) {
    state = { status, userAnswer, refusalCount: status === 'denied' ? MAX_REFUSAL_COUNT : 0 }
  }

  async function getResponse () {
    const { status, refusalCount } = state
    return { status, granted: status === 'granted', canAskAgain: refusalCount < MAX_REFUSAL_COUNT, expires: 'never' }
  }

  async function requestAccess () {
    if (state.status !== 'granted' && state.refusalCount < MAX_REFUSAL_COUNT) {
      state.status = state.userAnswer
      if (state.userAnswer === 'denied') state.refusalCount += 1
    }
    return getResponse()
  }

  /** Ends a permission that the user gave for one use. */
  function expireGrant () {
    state.status = Platform.OS === 'ios' ? 'undetermined' : 'denied'
  }

  setState()
  return { setState, expireGrant, getResponse, requestAccess, getStatus: () => state.status }
}
