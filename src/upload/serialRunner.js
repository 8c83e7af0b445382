/** Returns `runSerially(task)`, which starts each task after the previous one has settled. */
export function createSerialRunner () {
  let previousTask = Promise.resolve()
  return function runSerially (task) {
    previousTask = Promise.allSettled([previousTask]).then(() => task())
    return previousTask
  }
}
