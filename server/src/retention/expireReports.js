import { lockReportBatch, purgeReports } from './purgeReports.js'

const EXPIRED_REPORT_COLUMNS = {
  state: 'expired',
  // Without its data key, an object that cannot be deleted yet is unreadable.
  wrappedDataKey: null,
  manifest: null,
  manifestSignature: null,
  lat: null,
  lng: null,
  accuracyM: null,
  jobName: null,
  senderSnapshot: null,
  logoId: null,
  probe: null
}

async function erasePersonalData (transaction, reportIds) {
  await transaction.updateTable('reports').set(EXPIRED_REPORT_COLUMNS).where('id', 'in', reportIds).execute()
  await transaction.deleteFrom('comments').where('reportId', 'in', reportIds).execute()
  await transaction.updateTable('alerts')
    .set({ recipientName: null, address: null })
    .where('reportId', 'in', reportIds)
    .execute()
}

/** Marks every report past its `expiresAt` as expired and deletes its content. Resolves to their number. */
export function expireReports (dependencies) {
  const now = dependencies.clock.now()
  return purgeReports(dependencies, async (transaction) => {
    const reportIds = await lockReportBatch(
      transaction.selectFrom('reports').where('state', '=', 'published').where('expiresAt', '<=', now)
    )
    if (reportIds.length > 0) await erasePersonalData(transaction, reportIds)
    return reportIds
  })
}
