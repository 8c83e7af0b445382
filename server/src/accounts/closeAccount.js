import { enqueueJob } from '../jobs/enqueueJob.js'

/** Returns one `{ id, objectKeys }` per report of the user. */
function listObjectKeysByReport (transaction, userId) {
  return transaction.selectFrom('reports')
    .innerJoin('reportObjects', 'reportObjects.reportId', 'reports.id')
    .select(({ fn }) => ['reports.id', fn.agg('array_agg', ['objectKey']).as('objectKeys')])
    .where('userId', '=', userId)
    .groupBy('reports.id')
    .execute()
}

async function enqueueObjectDeletions (transaction, userId) {
  // Uploads write under a lock on their report, so no object row appears after this statement.
  await transaction.selectFrom('reports').select('id').where('userId', '=', userId).forUpdate().execute()
  for (const { id, objectKeys } of await listObjectKeysByReport(transaction, userId)) {
    await enqueueJob(transaction, 'deleteAccountObjects', { id, objectKeys })
  }

  const logos = await transaction.selectFrom('logos').select(['id', 'objectKey']).where('userId', '=', userId).execute()
  for (const { id, objectKey } of logos) {
    await enqueueJob(transaction, 'deleteAccountObjects', { id, objectKeys: [objectKey] })
  }
}

/**
 * Deletes every row of the user, data keys included, so that no object can be decrypted from then on.
 * Jobs delete the objects, which can be too many for one request.
 */
export async function closeAccount (database, userId) {
  await database.transaction().execute(async (transaction) => {
    const user = await transaction.selectFrom('users')
      .select('authSubject')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst()
    // A concurrent request has closed the account.
    if (!user) return

    await enqueueObjectDeletions(transaction, userId)
    await transaction.deleteFrom('signInCodes').where('email', '=', user.authSubject).execute()
    await transaction.deleteFrom('ssoCodes').where('email', '=', user.authSubject).execute()
    await transaction.deleteFrom('users').where('id', '=', userId).execute()
  })
}
