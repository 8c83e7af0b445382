import { RETENTION_DAYS } from '@sitereel/contract'
import { addHours } from 'date-fns/addHours'
import { createAlerts } from '../alerts/createAlerts.js'
import { getEntitlement } from '../billing/entitlements.js'
import { signManifest } from '../evidence/manifest.js'
import { createMissingFiles } from './derivedFiles.js'
import { findReportInState, markReportPublished } from './queries.js'
import { enqueueRetryJob } from './retryDerivedFiles.js'

async function createPublicationColumns (dependencies, report) {
  const publishedAt = dependencies.clock.now()
  const entitlement = await getEntitlement(dependencies, report.userId)
  return {
    publishedAt,
    // addDays would follow the daylight saving time of the server's zone.
    expiresAt: addHours(publishedAt, RETENTION_DAYS * 24),
    isLogoVisible: report.logoId !== null && entitlement.state !== 'expired',
    ...await signManifest(dependencies, { ...report, publishedAt })
  }
}

/** Publishes a `processing` report. A poster, map or rendition that fails is retried later and delays nothing. */
export async function publishReport (dependencies, { id }) {
  const { database } = dependencies
  const report = await findReportInState(database, id, 'processing')
  if (!report) return

  const failedKinds = await createMissingFiles(dependencies, report)
  const publicationColumns = await createPublicationColumns(dependencies, report)

  await database.transaction().execute(async (transaction) => {
    const publishedReport = await markReportPublished(transaction, id, publicationColumns)
    if (!publishedReport) return
    await createAlerts(transaction, publishedReport, publishedReport.publishedAt)
    if (failedKinds.length > 0) await enqueueRetryJob(transaction, id)
  })
}
