const listeners = new Set()

const AppState = {
  currentState: 'active',
  addEventListener (type, listener) {
    if (type === 'change') listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  }
}

export const fakeAppState = {
  setState (state) {
    AppState.currentState = state
    for (const listener of [...listeners]) listener(state)
  },
  reset () {
    AppState.currentState = 'active'
  }
}

export default AppState
