import { ApiError } from '@sitereel/contract'
import { idParamsSchema } from '../http/schemas.js'
import { readLogo } from './logos.js'

/** Serves `logoUrl` without a token, so that an image view can load it. Its id is random. */
export function registerLogoRoutes (app, dependencies) {
  app.get('/logos/:id', {
    schema: { summary: 'Get a logo', params: idParamsSchema }
  }, async ({ params }, reply) => {
    const logo = await readLogo(dependencies, params.id)
    if (!logo) throw new ApiError('not_found', `logo ${params.id} does not exist`)
    return reply
      .type(logo.contentType)
      .header('cache-control', 'private, max-age=31536000, immutable')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(logo.bytes)
  })
}
