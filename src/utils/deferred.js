/** Returns a `promise` with its `resolve` function. Promise.withResolvers is missing from Node 20. */
export function createDeferred () {
  const deferred = {}
  deferred.promise = new Promise((resolve) => { deferred.resolve = resolve })
  return deferred
}
