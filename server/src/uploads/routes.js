import { ApiError, digestSchema, reportSchema, SEGMENT_SIZE_BYTES_BY_MODE, sha256Schema } from '@sitereel/contract'
import { z } from 'zod'
import { idParamsSchema } from '../http/schemas.js'
import { getOwnReport } from '../reports/reportQueries.js'
import { getReportResponse } from '../reports/reportResponses.js'
import { createUploadingReportHook } from '../reports/uploadingReportHook.js'
import { completeUpload } from './completeUpload.js'
import { storeFile } from './storeFile.js'
import { assertVideoSize, storeSegment } from './storeSegment.js'

const BINARY_CONTENT_TYPE = 'application/octet-stream'

const binaryBodySchema = {
  consumes: [BINARY_CONTENT_TYPE],
  body: z.any().refine(Boolean, 'must not be empty').meta({ type: 'string', format: 'binary' })
}

function rejectOtherContentTypes (app) {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser('*', async () => {
    throw new ApiError('unsupported_media_type', `Content-Type must be ${BINARY_CONTENT_TYPE}`)
  })
}

async function registerSegmentRoute (app, { dependencies }) {
  rejectOtherContentTypes(app)
  app.addContentTypeParser(BINARY_CONTENT_TYPE, { parseAs: 'buffer' }, async (request, bytes) => bytes)

  app.put('/reports/:id/segments/:n', {
    onRequest: createUploadingReportHook(dependencies),
    bodyLimit: Math.max(...Object.values(SEGMENT_SIZE_BYTES_BY_MODE)),
    schema: {
      summary: 'Store or replace one segment',
      params: idParamsSchema.extend({ n: z.string().regex(/^\d+$/, 'must be an integer from 0').transform(Number) }),
      ...binaryBodySchema,
      response: { 200: z.object({ sha256: sha256Schema }) }
    }
  }, ({ report, params, body }) => storeSegment(dependencies, report, params.n, body))
}

async function registerFileRoute (app, { dependencies }) {
  rejectOtherContentTypes(app)
  app.addContentTypeParser(BINARY_CONTENT_TYPE, async (request, stream) => stream)

  app.put('/reports/:id/file', {
    onRequest: createUploadingReportHook(dependencies),
    schema: {
      summary: 'Store the whole video, and complete the upload if the digest is known',
      params: idParamsSchema,
      ...binaryBodySchema,
      response: { 200: reportSchema }
    }
  }, async ({ userId, report, headers, body }) => {
    assertVideoSize(Number(headers['content-length'] ?? 0))
    await storeFile(dependencies, report, body)
    return getReportResponse(dependencies, userId, report.id)
  })
}

export function registerUploadRoutes (app, dependencies) {
  app.decorateRequest('report', null)
  // One route buffers its body and the other streams it, so each needs a scope for its parser.
  app.register(registerSegmentRoute, { dependencies })
  app.register(registerFileRoute, { dependencies })

  app.post('/reports/:id/complete', {
    schema: {
      summary: 'Verify the video and start publishing, or list the missing segments',
      params: idParamsSchema,
      body: digestSchema.nullable(),
      response: { 200: reportSchema }
    }
  }, async ({ userId, params, body }) => {
    const report = await getOwnReport(dependencies.database, userId, params.id)
    const { missingSegmentIndexes } = await completeUpload(dependencies, report, body)
    return { ...await getReportResponse(dependencies, userId, report.id), missingSegmentIndexes }
  })
}
