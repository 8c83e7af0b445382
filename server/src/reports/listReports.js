import { allowBlank, idSchema, jobNameSchema } from '@sitereel/contract'
import { sql } from 'kysely'
import { z } from 'zod'
import { selectResponseRows, toReportResponse } from './reportResponses.js'

const DEFAULT_PAGE_SIZE = 50
const MAX_PAGE_SIZE = 200

// A cursor holds the sort key of a page's last row, so a new report never shifts the pages after it.
const formatCursor = ({ recordedAt, id }) => `${recordedAt.getTime()}_${id}`

const cursorSchema = z.string()
  .regex(/^-?\d{1,14}_[\w-]+$/, 'must be the nextCursor of an earlier response')
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.coerce.number(), idSchema]))
  .transform(([epochMs, id]) => ({ recordedAt: new Date(epochMs), id }))

export const listQuerySchema = z.object({
  search: jobNameSchema.describe('Words that the job name contains, in any order, ignoring case and accents'),
  cursor: allowBlank(cursorSchema),
  limit: allowBlank(z.coerce.number().int().min(1).max(MAX_PAGE_SIZE))
    .transform((limit) => limit ?? DEFAULT_PAGE_SIZE)
    .describe(`1 to ${MAX_PAGE_SIZE}, by default ${DEFAULT_PAGE_SIZE}`)
})

// remove_accents also converts the typographic apostrophe that iOS keyboards insert.
function createJobNameCondition (word) {
  const escapedWord = word.replace(/[\\%_]/g, '\\$&')
  return sql`remove_accents(job_name) ilike remove_accents(${`%${escapedWord}%`})`
}

/** One page of the user's completed reports, the latest recording first. */
export async function listReports (dependencies, userId, { search, cursor, limit }) {
  let query = selectResponseRows(dependencies.database, userId)
    .where('state', '<>', 'uploading')
    .orderBy('recordedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
  for (const word of search?.split(/\s+/) ?? []) query = query.where(createJobNameCondition(word))
  if (cursor) query = query.where(sql`(recorded_at, id) < (${cursor.recordedAt}, ${cursor.id})`)

  const rows = await query.execute()
  const pageRows = rows.slice(0, limit)
  return {
    reports: pageRows.map((row) => toReportResponse(dependencies, row)),
    nextCursor: rows.length > limit ? formatCursor(pageRows.at(-1)) : null
  }
}
