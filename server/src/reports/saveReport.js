import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { isEqual } from 'date-fns/isEqual'
import { getSenderSnapshot } from '../accounts/senderSnapshot.js'
import { assertEntitledToRecord } from '../billing/entitlements.js'
import { assertSameVideo, toDigestColumns } from './reportDigest.js'
import { generatePublicToken } from './reportLinks.js'
import { hasSameMetadata, toMetadataColumns } from './reportMetadata.js'
import {
  assertUploading, createImmutableError, findOwnReport, getOwnReport, runWithLockedReport, updateReportRow
} from './reportQueries.js'

/** The columns that each POST writes. `clockOffsetS` stays as it is when `deviceTime` is undefined. */
function toRequestColumns ({ body, deviceTime }, mode, now) {
  return {
    ...toMetadataColumns(body),
    ...toDigestColumns(body, mode),
    clockOffsetS: deviceTime && differenceInSeconds(deviceTime, now, { roundingMethod: 'round' }),
    updatedAt: now
  }
}

/** Resolves to false when a report with this id exists. */
async function insertReport (dependencies, submission) {
  const { database, keyring, clock } = dependencies
  const { userId, body } = submission
  const now = clock.now()
  const columns = toRequestColumns(submission, body.mode, now)
  await assertEntitledToRecord(dependencies, userId, columns.recordedAt)

  const insertedRow = await database.insertInto('reports')
    .values({
      ...columns,
      ...await getSenderSnapshot(database, userId),
      id: body.id,
      userId,
      mode: body.mode,
      publicToken: generatePublicToken(),
      wrappedDataKey: keyring.createDataKey().wrappedDataKey,
      createdAt: now
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst()
  return insertedRow !== undefined
}

// An accepted report stays accepted after the entitlement ends, unless it now claims another recording time.
async function assertEntitledToChange (dependencies, report, { recordedAt = report.recordedAt }) {
  if (isEqual(recordedAt, report.recordedAt)) return
  await assertEntitledToRecord(dependencies, report.userId, new Date(recordedAt))
}

async function replaceReport (dependencies, report, submission) {
  const { database, clock } = dependencies
  if (report.state === 'uploading') await assertEntitledToChange(dependencies, report, submission.body)

  await runWithLockedReport(database, report, async (transaction, lockedReport) => {
    if (lockedReport.state === 'uploading') {
      await updateReportRow(transaction, report.id, toRequestColumns(submission, report.mode, clock.now()))
      return
    }
    if (!hasSameMetadata(lockedReport, submission.body)) throw createImmutableError(lockedReport)
    await assertSameVideo(transaction, lockedReport, submission.body)
  })
}

/**
 * Creates the report of `submission`, `{ userId, body, deviceTime }`. A repeat replaces its metadata and
 * digest until completion. After that, an identical repeat changes nothing and any other is refused.
 */
export async function saveReport (dependencies, submission) {
  const { database } = dependencies
  const { userId, body } = submission
  let report = await findOwnReport(database, userId, body.id)
  if (!report) {
    const isCreated = await insertReport(dependencies, submission)
    if (isCreated) return { isCreated }
    // The id belongs to a concurrent request's report, or to another user's, which is `not_found`.
    report = await getOwnReport(database, userId, body.id)
  }
  await replaceReport(dependencies, report, submission)
  return { isCreated: false }
}

/** Changes the metadata fields that `changes` contains, and keeps the others. */
export async function updateReport (dependencies, report, changes) {
  const { database, clock } = dependencies
  await assertEntitledToChange(dependencies, report, changes)

  await runWithLockedReport(database, report, async (transaction, lockedReport) => {
    assertUploading(lockedReport)
    const metadata = toMetadataColumns({ ...lockedReport, ...changes })
    await updateReportRow(transaction, report.id, { ...metadata, updatedAt: clock.now() })
  })
}
