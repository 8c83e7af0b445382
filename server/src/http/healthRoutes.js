import { sql } from 'kysely'
import { z } from 'zod'

export function registerHealthRoutes (app, { database }) {
  app.get('/health', {
    logLevel: 'warn',
    schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.literal('ok') }) } }
  }, async () => {
    await sql`select 1`.execute(database)
    return { status: 'ok' }
  })
}
