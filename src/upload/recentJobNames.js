const CACHE_KEY = 'recentJobNames'
const MAX_NAME_COUNT = 8

/** Newest first. */
export async function listRecentJobNames ({ cacheStore }) {
  return await cacheStore.getValue(CACHE_KEY) ?? []
}

export async function addRecentJobName (context, jobName) {
  const names = await listRecentJobNames(context)
  const otherNames = names.filter((name) => name.toLowerCase() !== jobName.toLowerCase())
  await context.cacheStore.setValue(CACHE_KEY, [jobName, ...otherNames].slice(0, MAX_NAME_COUNT))
}
