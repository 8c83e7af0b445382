import { recipientInputSchema, recipientListSchema, recipientSchema } from '@sitereel/contract'
import { z } from 'zod'
import { idParamsSchema } from '../http/schemas.js'
import { deleteRecipient, listRecipients, saveRecipient } from './queries.js'

export function registerRecipientRoutes (app, { database }) {
  app.get('/recipients', {
    schema: { summary: 'List the recipients by name', response: { 200: recipientListSchema } }
  }, async ({ userId }) => ({ recipients: await listRecipients(database, userId) }))

  app.put('/recipients/:id', {
    schema: {
      summary: 'Create or replace a recipient',
      params: idParamsSchema,
      body: recipientInputSchema,
      response: { 200: recipientSchema }
    }
  }, ({ userId, params, body }) => saveRecipient(database, userId, { id: params.id, ...body }))

  app.delete('/recipients/:id', {
    schema: { summary: 'Delete a recipient', params: idParamsSchema, response: { 204: z.undefined() } }
  }, async ({ userId, params }, reply) => {
    await deleteRecipient(database, userId, params.id)
    return reply.code(204).send()
  })
}
