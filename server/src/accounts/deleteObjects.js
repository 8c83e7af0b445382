import pMap from 'p-map'

const DELETE_CONCURRENCY = 8

/** Attempts every deletion, and then rejects if any failed. */
export async function deleteObjects ({ objectStore }, { objectKeys }) {
  await pMap(objectKeys, (objectKey) => objectStore.deleteObject(objectKey), {
    concurrency: DELETE_CONCURRENCY,
    stopOnError: false
  })
}
