import { ApiError } from '@sitereel/contract'
import { readLogo } from '../accounts/logos.js'
import { openReportFile } from '../reports/reportFiles.js'
import { hasVisibleLogo, IMAGE_CONTENT_TYPE_BY_KIND, setDownloadName } from './publicFiles.js'
import { sendSource } from './sendSource.js'

const CONTENT_TYPE_BY_CONTAINER = { mp4: 'video/mp4', mov: 'video/quicktime' }

export function registerFileRoutes (app, dependencies) {
  // Fastify's automatic HEAD route would read and discard the whole stream.
  function registerStreamRoute (url, summary, handler) {
    app.route({ method: ['GET', 'HEAD'], url, schema: { summary }, compress: false, handler })
  }

  registerStreamRoute('/video', 'Get the playback file', async (request, reply) => {
    const source = await openReportFile(dependencies, request.report, 'rendition') ??
      await openReportFile(dependencies, request.report, 'original')
    return sendSource(request, reply, source, 'video/mp4')
  })

  registerStreamRoute('/original', 'Download the uploaded bytes', async (request, reply) => {
    const { container } = request.report.probe
    const source = await openReportFile(dependencies, request.report, 'original')
    setDownloadName(reply, request.report, `.${container}`)
    return sendSource(request, reply, source, CONTENT_TYPE_BY_CONTAINER[container])
  })

  for (const [kind, contentType] of Object.entries(IMAGE_CONTENT_TYPE_BY_KIND)) {
    registerStreamRoute(`/${kind}`, `Get the ${kind} image`, async (request, reply) => {
      const source = await openReportFile(dependencies, request.report, kind)
      if (!source) throw new ApiError('not_found', `report ${request.report.id} has no ${kind}`)
      return sendSource(request, reply, source, contentType)
    })
  }

  app.get('/logo', { schema: { summary: 'Get the logo that the report was published with' } }, async ({ report }, reply) => {
    if (!hasVisibleLogo(report)) throw new ApiError('not_found', `report ${report.id} has no logo`)
    const { bytes, contentType } = await readLogo(dependencies, report.logoId)
    return reply.type(contentType).send(bytes)
  })
}
