export function findReportInState (database, reportId, state) {
  return database.selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .where('state', '=', state)
    .executeTakeFirst()
}

/** Resolves to the published row, or to undefined when the report is no longer `processing`. */
export function markReportPublished (transaction, reportId, publicationColumns) {
  return transaction.updateTable('reports')
    .set({ ...publicationColumns, state: 'published' })
    .where('id', '=', reportId)
    .where('state', '=', 'processing')
    .returningAll()
    .executeTakeFirst()
}

export async function listProcessingReportIds ({ database }) {
  const reports = await database.selectFrom('reports').select('id').where('state', '=', 'processing').execute()
  return reports.map(({ id }) => id)
}
