import pMap from 'p-map'

const DELETE_CONCURRENCY = 16

/**
 * Deletes objects whose rows are already gone. A failure is logged and stops nothing:
 * that object is now an orphan, which deleteOrphanObjects tries again every day.
 */
export async function deleteObjects ({ objectStore, logger }, objectKeys) {
  let failedCount = 0
  await pMap(objectKeys, async (objectKey) => {
    try {
      await objectStore.deleteObject(objectKey)
    } catch (error) {
      logger.error({ err: error, objectKey }, 'failed to delete an object')
      failedCount += 1
    }
  }, { concurrency: DELETE_CONCURRENCY })
  return { failedCount }
}
