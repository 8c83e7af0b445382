import { idSchema } from '@sitereel/contract'
import { subHours } from 'date-fns/subHours'
import { deleteObjects } from './deleteObjects.js'

const KEY_BATCH_SIZE = 1000

// An object is written before its row, so a new one may belong to a request in progress.
const MIN_AGE_HOURS = 24

async function * listCandidateKeyBatches ({ database, objectStore, clock }) {
  const cutoff = subHours(clock.now(), MIN_AGE_HOURS)
  const rootKey = await database.selectFrom('rootKey').select('createdAt').executeTakeFirstOrThrow()
  let objectKeys = []
  for await (const { objectKey, modifiedAt } of objectStore.listObjects()) {
    // A server that starts on an empty database, before a restore, must not empty the store.
    const isWrittenByThisDatabase = modifiedAt >= rootKey.createdAt && idSchema.safeParse(objectKey).success
    if (isWrittenByThisDatabase && modifiedAt <= cutoff) objectKeys.push(objectKey)
    if (objectKeys.length === KEY_BATCH_SIZE) {
      yield objectKeys
      objectKeys = []
    }
  }
  if (objectKeys.length > 0) yield objectKeys
}

async function filterUnreferencedKeys (database, objectKeys) {
  const selectKeys = (table) => database.selectFrom(table).select('objectKey').where('objectKey', 'in', objectKeys)
  const rows = await selectKeys('reportObjects').unionAll(selectKeys('logos')).execute()
  const referencedKeys = new Set(rows.map(({ objectKey }) => objectKey))
  return objectKeys.filter((objectKey) => !referencedKeys.has(objectKey))
}

/** Deletes the objects that no row references: superseded segments, and what a crash or a failed deletion left. */
export async function deleteOrphanObjects (dependencies) {
  let orphanCount = 0
  let failedCount = 0
  for await (const objectKeys of listCandidateKeyBatches(dependencies)) {
    const orphanKeys = await filterUnreferencedKeys(dependencies.database, objectKeys)
    orphanCount += orphanKeys.length
    failedCount += (await deleteObjects(dependencies, orphanKeys)).failedCount
  }
  if (failedCount > 0) throw new Error(`failed to delete ${failedCount} of ${orphanCount} orphan objects`)
  return orphanCount
}
