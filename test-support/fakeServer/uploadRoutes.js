import { createHash } from 'node:crypto'
import {
  ApiError, digestSchema, getSegmentCount, isEntitledAt, reportMetadataSchema, SEGMENT_SIZE_BYTES_BY_MODE
} from '@sitereel/contract'
import { findReport } from './reportRoutes.js'
import { buildReport, publishReport } from './store.js'

function hashChunks (chunks) {
  return chunks.reduce((hash, chunk) => hash.update(chunk), createHash('sha256')).digest('hex')
}

function findOpenUpload (request) {
  const report = findReport(request)
  if (report.state !== 'uploading') throw new ApiError('report_immutable', `report ${report.id} is ${report.state}`)
  return { report, upload: request.account.uploads.get(report.id) }
}

function insertReport ({ store, account, response }, metadata) {
  const dates = [new Date(), new Date(metadata.recordedAt)]
  if (!dates.some((date) => isEntitledAt(account.user.entitlement, date))) {
    throw new ApiError('entitlement_expired', `no entitlement covers recordedAt ${metadata.recordedAt}`)
  }
  account.reports.set(metadata.id, buildReport(store, metadata))
  account.uploads.set(metadata.id, { segments: [], digest: {} })
  response.statusCode = 201
}

function completeUpload (request, { sizeBytes, sha256, segmentHashes }) {
  const { report, upload } = findOpenUpload(request)
  const missingSegmentIndexes = [...segmentHashes.keys()]
    .filter((index) => upload.segments[index]?.sha256 !== segmentHashes[index])
  if (missingSegmentIndexes.length > 0) return { ...report, missingSegmentIndexes }

  upload.segments = upload.segments.slice(0, segmentHashes.length)
  const actualSha256 = hashChunks(upload.segments.map(({ bytes }) => bytes))
  if (sha256 && sha256 !== actualSha256) throw new ApiError('integrity_mismatch', `sha256 is ${actualSha256}`)
  Object.assign(report, { state: 'processing', sizeBytes, sha256: actualSha256 })
  // The real server publishes in a job, after this response.
  const responseBody = { ...report }
  if (!request.store.isPublishingPaused) publishReport(request.account, report)
  return responseBody
}

export const uploadRoutes = {
  'POST /reports' (request) {
    const { account, body } = request
    const metadata = reportMetadataSchema.parse(body)
    if (!account.reports.has(metadata.id)) insertReport(request, metadata)
    const report = account.reports.get(metadata.id)
    if (report.state !== 'uploading') return report

    const upload = Object.assign(account.uploads.get(report.id), { digest: digestSchema.parse(body) })
    return { ...Object.assign(report, metadata), storedSegmentCount: upload.segments.filter(Boolean).length }
  },

  'PUT /reports/:id/segments/:index' (request) {
    const sha256 = hashChunks([request.body])
    findOpenUpload(request).upload.segments[request.params.index] = { bytes: request.body, sha256 }
    return { sha256 }
  },

  'PUT /reports/:id/file' (request) {
    const { report, upload } = findOpenUpload(request)
    const segmentSizeBytes = SEGMENT_SIZE_BYTES_BY_MODE[report.mode]
    upload.segments = Array.from({ length: getSegmentCount(request.body.length, segmentSizeBytes) }, (_, index) => {
      const bytes = request.body.subarray(index * segmentSizeBytes, (index + 1) * segmentSizeBytes)
      return { bytes, sha256: hashChunks([bytes]) }
    })
    return upload.digest.segmentHashes ? completeUpload(request, upload.digest) : report
  },

  'POST /reports/:id/complete' (request) {
    const report = findReport(request)
    return report.state === 'uploading' ? completeUpload(request, digestSchema.parse(request.body)) : report
  },

  'DELETE /reports/:id' (request) {
    const { report } = findOpenUpload(request)
    request.account.reports.delete(report.id)
    request.account.uploads.delete(report.id)
    return {}
  }
}
