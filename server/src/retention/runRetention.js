import { deleteUnusedLogos } from '../accounts/logos.js'
import { deleteSpentCredentials } from '../auth/deleteSpentCredentials.js'
import { deleteOrphanObjects } from './deleteOrphanObjects.js'
import { expireReports } from './expireReports.js'
import { purgeAbandonedUploads } from './purgeAbandonedUploads.js'

/**
 * Deletes everything that is past its retention. It is safe to interrupt, to repeat and to run concurrently.
 * Every step runs even when an earlier one fails, and the failures are thrown at the end.
 */
export async function runRetention (dependencies) {
  const errors = []
  const runStep = (step) => step(dependencies).catch((error) => { errors.push(error) })

  const expiredReportCount = await runStep(expireReports)
  const abandonedUploadCount = await runStep(purgeAbandonedUploads)
  const unusedLogoCount = await runStep(deleteUnusedLogos)
  await runStep(deleteSpentCredentials)
  // Last, so that it retries the objects that the steps above failed to delete.
  const orphanObjectCount = await runStep(deleteOrphanObjects)

  if (errors.length > 0) {
    throw new AggregateError(errors, `retention is incomplete: ${errors.map(({ message }) => message).join('; ')}`)
  }
  return { expiredReportCount, abandonedUploadCount, unusedLogoCount, orphanObjectCount }
}
