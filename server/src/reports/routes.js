import {
  createReportSchema, reportDetailSchema, reportListSchema, reportSchema, timestampSchema, updateReportSchema
} from '@sitereel/contract'
import { z } from 'zod'
import { listAlerts } from '../alerts/queries.js'
import { idParamsSchema } from '../http/schemas.js'
import { deleteUpload } from './deleteUpload.js'
import { listQuerySchema, listReports } from './listReports.js'
import { listReportObjects } from './reportFiles.js'
import { getReportResponse } from './reportResponses.js'
import { saveReport, updateReport } from './saveReport.js'
import { createUploadingReportHook } from './uploadingReportHook.js'

export function registerReportRoutes (app, dependencies) {
  const { database } = dependencies
  const loadUploadingReport = createUploadingReportHook(dependencies)
  app.decorateRequest('report', null)

  app.post('/reports', {
    schema: {
      summary: 'Create a report, or replace its metadata and digest',
      headers: z.object({ 'x-device-time': timestampSchema.optional() }),
      body: createReportSchema,
      response: { 200: reportSchema, 201: reportSchema }
    }
  }, async ({ userId, body, headers }, reply) => {
    const { isCreated } = await saveReport(dependencies, { userId, body, deviceTime: headers['x-device-time'] })
    const report = await getReportResponse(dependencies, userId, body.id)
    reply.code(isCreated ? 201 : 200)
    if (report.state !== 'uploading') return report

    const segments = await listReportObjects(database, report.id, 'original')
    return { ...report, storedSegmentCount: segments.length }
  })

  app.get('/reports', {
    schema: { summary: 'List completed reports', querystring: listQuerySchema, response: { 200: reportListSchema } }
  }, ({ userId, query }) => listReports(dependencies, userId, query))

  app.get('/reports/:id', {
    schema: { summary: 'Get a report with its alerts', params: idParamsSchema, response: { 200: reportDetailSchema } }
  }, async ({ userId, params }) => {
    const report = await getReportResponse(dependencies, userId, params.id)
    return { ...report, alerts: await listAlerts(database, report.id) }
  })

  app.route({
    method: ['PATCH', 'PUT'],
    url: '/reports/:id',
    onRequest: loadUploadingReport,
    schema: {
      summary: 'Change metadata before completion',
      params: idParamsSchema,
      body: updateReportSchema,
      response: { 200: reportSchema }
    },
    async handler ({ userId, report, body }) {
      await updateReport(dependencies, report, body)
      return getReportResponse(dependencies, userId, report.id)
    }
  })

  app.delete('/reports/:id', {
    onRequest: loadUploadingReport,
    schema: { summary: 'Delete an incomplete upload', params: idParamsSchema, response: { 204: z.undefined() } }
  }, async ({ report }, reply) => {
    await deleteUpload(dependencies, report)
    return reply.code(204).send()
  })
}
