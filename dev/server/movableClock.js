/** A clock that runs with the system's and can be moved forward. */
export function createMovableClock () {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (durationMs) => { offsetMs += durationMs },
    reset: () => { offsetMs = 0 }
  }
}
