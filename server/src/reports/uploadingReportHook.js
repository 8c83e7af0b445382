import { idSchema } from '@sitereel/contract'
import { createValidationError } from '../http/errors.js'
import { assertUploading, getOwnReport } from './reportQueries.js'

/**
 * An onRequest hook that sets `request.report`. It runs before the body is read, so that a write to a
 * completed report is 409 whatever it contains.
 */
export function createUploadingReportHook ({ database }) {
  return async function loadUploadingReport (request) {
    const { data: reportId, error } = idSchema.safeParse(request.params.id)
    if (error) throw createValidationError({ id: error.issues[0].message })
    request.report = await getOwnReport(database, request.userId, reportId)
    assertUploading(request.report)
  }
}
