// Preloaded into Expo's CLI, whose Fast Refresh calls a method that Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {}
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }))
  return resolvers
}
