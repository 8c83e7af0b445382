import swagger from '@fastify/swagger'
import { HTTP_STATUS_BY_ERROR_CODE } from '@sitereel/contract'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

const errorSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional()
}).describe('An error')

/** An onRoute hook for the routes that require a token. */
export function documentAuthenticatedRoute (route) {
  const response = { ...route.schema?.response, '4xx': errorSchema, '5xx': errorSchema }
  route.schema = { ...route.schema, security: [{ bearerToken: [] }], response }
}

/** Serves the OpenAPI document of every route that is registered after this call. */
export function registerOpenApi (app, { config }) {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Sitereel API', version: '1' },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } }
    },
    transform: jsonSchemaTransform
  })
  app.get('/openapi.json', async () => app.swagger())
}
