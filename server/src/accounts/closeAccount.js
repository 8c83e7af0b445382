import { enqueueJob } from '../jobs/enqueueJob.js'

/** Returns one `{ id, objectKeys }` per report and per logo of the user. */
async function listObjectGroups (transaction, userId) {
  const reportIds = transaction.selectFrom('reports').select('id').where('userId', '=', userId)
  // Uploads write under a lock on their report, so no object row appears after this statement.
  await reportIds.forUpdate().execute()
  const aggregateKeys = ({ fn }) => fn.agg('array_agg', ['objectKey']).as('objectKeys')
  return transaction.selectFrom('reportObjects')
    .select(['reportId as id', aggregateKeys])
    .where('reportId', 'in', reportIds)
    .groupBy('reportId')
    .unionAll(transaction.selectFrom('logos').select(['id', aggregateKeys]).where('userId', '=', userId).groupBy('id'))
    .execute()
}

/**
 * Deletes every row of the user, data keys included, so that no object can be decrypted from then on.
 * Jobs delete the objects, which can be too many for one request.
 */
export async function closeAccount (database, userId) {
  await database.transaction().execute(async (transaction) => {
    const authSubject = transaction.selectFrom('users').select('authSubject').where('id', '=', userId)
    await authSubject.forUpdate().execute()
    for (const objectGroup of await listObjectGroups(transaction, userId)) {
      await enqueueJob(transaction, 'deleteAccountObjects', objectGroup)
    }
    await transaction.deleteFrom('signInCodes').where('email', '=', authSubject).execute()
    await transaction.deleteFrom('ssoCodes').where('email', '=', authSubject).execute()
    await transaction.deleteFrom('users').where('id', '=', userId).execute()
  })
}
