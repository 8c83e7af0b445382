import { deleteObjects } from '../retention/deleteObjects.js'
import { listReportObjects } from './reportFiles.js'
import { assertUploading, runWithLockedReport } from './reportQueries.js'

export async function deleteUpload (dependencies, report) {
  const segments = await runWithLockedReport(dependencies.database, report, async (transaction, lockedReport) => {
    assertUploading(lockedReport)
    const storedSegments = await listReportObjects(transaction, report.id, 'original')
    await transaction.deleteFrom('reports').where('id', '=', report.id).execute()
    return storedSegments
  })
  await deleteObjects(dependencies, segments.map(({ objectKey }) => objectKey))
}
