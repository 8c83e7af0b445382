import { sql } from 'kysely'
import { writeEncryptedObject } from '../storage/encryptedObjects.js'
import { computeSha256 } from '../storage/hashes.js'
import { createObjectSource } from '../storage/objectSource.js'

export function listReportObjects (database, reportId, kind) {
  return database.selectFrom('reportObjects')
    .selectAll()
    .where('reportId', '=', reportId)
    .where('kind', '=', kind)
    .orderBy('index')
    .execute()
}

/** Stores `bytes` under the report's data key. Resolves to a report_objects row, which the caller inserts. */
export async function writeReportObject ({ objectStore, keyring, clock }, report, { kind, index, bytes }) {
  const [sha256, objectKey] = await Promise.all([
    computeSha256(bytes),
    writeEncryptedObject(objectStore, keyring.unwrapKey(report.wrappedDataKey), bytes)
  ])
  return { reportId: report.id, kind, index, objectKey, sizeBytes: bytes.length, sha256, createdAt: clock.now() }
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
