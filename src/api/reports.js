import { alertListSchema, reportDetailSchema, reportListSchema, reportSchema, sha256Schema } from '@sitereel/contract'
import { z } from 'zod'
import { createBinaryBody } from './client.js'

const VIDEO_CONTENT_TYPE = 'application/octet-stream'
// The server reads and hashes the whole video before it answers.
const COMPLETION_TIMEOUT_MS = 120_000
const storedSegmentSchema = z.object({ sha256: sha256Schema })

export function createReportsApi ({ sendRequest, sendWithTransport }) {
  return {
    listReports: (params) => sendRequest('GET', '/reports', { params, schema: reportListSchema }),

    getReport: (id, options) => sendRequest('GET', `/reports/${id}`, { ...options, schema: reportDetailSchema }),

    createReport: (data, options) => sendRequest('POST', '/reports', {
      ...options,
      data,
      headers: { 'X-Device-Time': new Date().toISOString() },
      schema: reportSchema
    }),

    /** `bytes` must own its buffer: axios sends the whole buffer of a typed array. */
    uploadSegment: (id, index, bytes, options) => sendRequest('PUT', `/reports/${id}/segments/${index}`, {
      ...options,
      ...createBinaryBody(bytes, VIDEO_CONTENT_TYPE),
      schema: storedSegmentSchema
    }),

    /** `transport` streams the file from disk, which fetch cannot do on a phone. */
    uploadFile: (id, transport, options) => sendWithTransport(transport, `/reports/${id}/file`, {
      ...options,
      headers: { 'Content-Type': VIDEO_CONTENT_TYPE },
      schema: reportSchema
    }),

    completeUpload: (id, data, options) => sendRequest('POST', `/reports/${id}/complete`, {
      ...options,
      data,
      timeout: COMPLETION_TIMEOUT_MS,
      schema: reportSchema
    }),

    deleteUpload: (id, options) => sendRequest('DELETE', `/reports/${id}`, options),

    resendAlerts: (id, data = {}) => sendRequest('POST', `/reports/${id}/resend`, { data, schema: alertListSchema })
  }
}
