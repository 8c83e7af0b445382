import { ApiError } from '@sitereel/contract'
import { subSeconds } from 'date-fns/subSeconds'
import { scheduleCommentEmail } from '../notifications/commentEmail.js'

const MAX_COMMENTS_PER_REPORT = 1000
const DUPLICATE_WINDOW_S = 60

export function listComments (database, reportId) {
  return database.selectFrom('comments')
    .select(['authorName', 'body', 'videoTimeS', 'createdAt'])
    .where('reportId', '=', reportId)
    .orderBy('sequenceNumber')
    .execute()
}

/** Serialises the comments of one report with each other, and with its expiry. */
function lockPublishedReport (transaction, reportId) {
  return transaction.selectFrom('reports')
    .select('id')
    .where('id', '=', reportId)
    .where('state', '=', 'published')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `report ${reportId} is no longer published`))
}

function findDuplicateComment (transaction, { reportId, authorName, body, videoTimeS, createdAt }) {
  return transaction.selectFrom('comments')
    .select('id')
    .where((builder) => builder.and({ reportId, authorName, body }))
    .where('videoTimeS', 'is not distinct from', videoTimeS)
    .where('createdAt', '>', subSeconds(createdAt, DUPLICATE_WINDOW_S))
    .executeTakeFirst()
}

async function assertBelowCommentLimit (transaction, reportId) {
  const { commentCount } = await transaction.selectFrom('comments')
    .select(({ fn }) => fn.countAll().as('commentCount'))
    .where('reportId', '=', reportId)
    .executeTakeFirst()
  if (commentCount >= MAX_COMMENTS_PER_REPORT) {
    const limit = MAX_COMMENTS_PER_REPORT.toLocaleString('en')
    const message = `This report has reached its limit of ${limit} comments. Contact the sender instead.`
    throw new ApiError('limit_exceeded', message)
  }
}

/** Stores the comment, unless it repeats a recent one, as a double submit or a retry does. */
export async function addComment ({ database, keyring, clock }, { reportId, ipAddress, ...fields }) {
  const ipHash = keyring.computeKeyedHash('comment IP address', ipAddress)
  const comment = { ...fields, reportId, ipHash, createdAt: clock.now() }
  await database.transaction().execute(async (transaction) => {
    await lockPublishedReport(transaction, reportId)
    if (await findDuplicateComment(transaction, comment)) return
    await assertBelowCommentLimit(transaction, reportId)
    const row = await transaction.insertInto('comments').values(comment).returningAll().executeTakeFirst()
    await scheduleCommentEmail(transaction, row)
  })
}
