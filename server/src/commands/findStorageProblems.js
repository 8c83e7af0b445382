import { createHash } from 'node:crypto'
import { pMapIterable } from 'p-map'
import { CorruptObjectError, readEncryptedObject } from '../storage/encryptedObjects.js'

const PAGE_SIZE = 500
const CONCURRENCY = 4

async function * iterateRows (query) {
  const pageQuery = query.orderBy('id').limit(PAGE_SIZE)
  let rows = await pageQuery.execute()
  while (rows.length > 0) {
    yield * rows
    rows = await pageQuery.where('id', '>', rows.at(-1).id).execute()
  }
}

/** Resolves to `{ bytes }` or `{ problem }`. An unavailable store proves nothing about the object, so it rejects. */
async function readObject (objectStore, dataKey, objectKey) {
  try {
    return { bytes: await readEncryptedObject(objectStore, dataKey, objectKey) }
  } catch (error) {
    if (!(error instanceof CorruptObjectError)) throw error
    return { problem: error.message }
  }
}

async function findReportProblems ({ database, objectStore, keyring }, report) {
  const objects = await database.selectFrom('reportObjects')
    .select(['kind', 'objectKey'])
    .where('reportId', '=', report.id)
    .orderBy('index')
    .execute()
  const dataKey = keyring.unwrapKey(report.wrappedDataKey)
  const originalHash = createHash('sha256')
  const problems = []
  for (const { kind, objectKey } of objects) {
    const { bytes, problem } = await readObject(objectStore, dataKey, objectKey)
    if (problem) problems.push(`${kind} ${problem}`)
    else if (kind === 'original') originalHash.update(bytes)
  }
  if (problems.length === 0 && originalHash.digest('hex') !== report.sha256) {
    problems.push(`original does not have SHA-256 ${report.sha256}`)
  }
  return problems.map((problem) => `report ${report.id}: ${problem}`)
}

async function findLogoProblems ({ objectStore, keyring }, logo) {
  const { problem } = await readObject(objectStore, keyring.unwrapKey(logo.wrappedDataKey), logo.objectKey)
  return problem ? [`logo ${logo.id} of user ${logo.userId}: ${problem}`] : []
}

function checkRows (dependencies, query, findProblems) {
  return pMapIterable(iterateRows(query), async (row) => {
    const problems = await findProblems(dependencies, row)
    // A row that expired or was deleted during the check has lost its objects on purpose.
    const isDeleted = problems.length > 0 && !await query.where('id', '=', row.id).executeTakeFirst()
    return isDeleted ? [] : problems
  }, { concurrency: CONCURRENCY })
}

/** Decrypts every completed report and every logo. Yields an array of problems for each, empty when it is intact. */
export async function * findStorageProblems (dependencies) {
  const { database } = dependencies
  const completedReports = database.selectFrom('reports')
    .select(['id', 'sha256', 'wrappedDataKey'])
    .where('state', 'in', ['processing', 'published'])
  yield * checkRows(dependencies, completedReports, findReportProblems)
  yield * checkRows(dependencies, database.selectFrom('logos').selectAll(), findLogoProblems)
}
