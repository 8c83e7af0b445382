import { createHash } from 'node:crypto'
import { sql } from 'kysely'
import { createObjectWriter } from '../storage/encryptedObjects.js'
import { createObjectSource } from '../storage/objectSource.js'

export function listReportObjects (database, reportId, kind) {
  return database.selectFrom('reportObjects')
    .selectAll()
    .where('reportId', '=', reportId)
    .where('kind', '=', kind)
    .orderBy('index')
    .execute()
}

/**
 * Hashes and encrypts a new object of `report` as it is appended. `finish` stores it, and resolves to
 * a report_objects row, which the caller inserts.
 */
export function createReportObjectWriter ({ objectStore, keyring, clock }, report) {
  const objectWriter = createObjectWriter(objectStore, keyring.unwrapKey(report.wrappedDataKey))
  const hash = createHash('sha256')
  let sizeBytes = 0

  return {
    getSizeBytes: () => sizeBytes,
    append (bytes) {
      objectWriter.append(bytes)
      hash.update(bytes)
      sizeBytes += bytes.length
    },
    async finish (kind, index) {
      const objectKey = await objectWriter.finish()
      const sha256 = hash.digest('hex')
      return { reportId: report.id, kind, index, objectKey, sizeBytes, sha256, createdAt: clock.now() }
    }
  }
}

export function writeReportObject (dependencies, report, { kind, index, bytes }) {
  const writer = createReportObjectWriter(dependencies, report)
  writer.append(bytes)
  return writer.finish(kind, index)
}

/** Makes `rows` the report's whole file of `kind`. Retention deletes the objects that lose their row. */
export async function replaceReportObjects (transaction, reportId, kind, rows) {
  await transaction.deleteFrom('reportObjects')
    .where('reportId', '=', reportId)
    .where('kind', '=', kind)
    .where('objectKey', '<>', sql`all(${rows.map(({ objectKey }) => objectKey)})`)
    .execute()
  const keptRows = await listReportObjects(transaction, reportId, kind)
  const keptIndexes = new Set(keptRows.map(({ index }) => index))
  const newRows = rows.filter(({ index }) => !keptIndexes.has(index))
  if (newRows.length > 0) await transaction.insertInto('reportObjects').values(newRows).execute()
}

/** Resolves to a source (see createObjectSource), or to null when the report has no file of `kind`. */
export async function openReportFile ({ database, objectStore, keyring }, report, kind) {
  const objects = await listReportObjects(database, report.id, kind)
  if (objects.length === 0) return null
  return createObjectSource(objectStore, keyring.unwrapKey(report.wrappedDataKey), objects)
}

/** Reads a small file, such as the poster, into one Buffer. Resolves to null when there is none. */
export async function readReportFile (dependencies, report, kind) {
  const source = await openReportFile(dependencies, report, kind)
  return source && Buffer.concat(await source.createReadStream().toArray())
}
