import { ApiError, MAX_RECIPIENTS_PER_USER } from '@sitereel/contract'

const RECIPIENT_COLUMNS = ['id', 'name', 'email', 'phone', 'isDefault']

function createNotFoundError (id) {
  return new ApiError('not_found', `recipient ${id} does not exist`)
}

function selectRecipients (database, userId) {
  return database.selectFrom('recipients').where('userId', '=', userId)
}

export function listRecipients (database, userId) {
  return selectRecipients(database, userId)
    .select(RECIPIENT_COLUMNS)
    .orderBy(({ fn }) => fn('lower', ['name']))
    .orderBy('id')
    .execute()
}

/** Ignores the `recipientIds` that were deleted or belong to another user. */
export function findRecipients (database, userId, recipientIds) {
  return selectRecipients(database, userId).select(RECIPIENT_COLUMNS).where('id', 'in', recipientIds).execute()
}

async function assertRecipientLimit (database, userId) {
  const { recipientCount } = await selectRecipients(database, userId)
    .select(({ fn }) => fn.countAll().as('recipientCount'))
    .executeTakeFirstOrThrow()
  if (recipientCount > MAX_RECIPIENTS_PER_USER) {
    throw new ApiError('limit_exceeded', `a user can have at most ${MAX_RECIPIENTS_PER_USER} recipients`)
  }
}

export function saveRecipient (database, userId, { id, ...values }) {
  return database.transaction().execute(async (transaction) => {
    // The lock serialises one user's saves, so that concurrent requests cannot exceed the limit.
    await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute()
    const recipient = await transaction.insertInto('recipients')
      .values({ id, userId, ...values })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values).where('recipients.userId', '=', userId))
      .returning(RECIPIENT_COLUMNS)
      .executeTakeFirstOrThrow(() => createNotFoundError(id))
    await assertRecipientLimit(transaction, userId)
    return recipient
  })
}

/** An unknown `id` succeeds, since the phone repeats a deletion whose response was lost. */
export async function deleteRecipient (database, userId, id) {
  const recipient = await database.selectFrom('recipients').select('userId').where('id', '=', id).executeTakeFirst()
  if (recipient && recipient.userId !== userId) throw createNotFoundError(id)
  await database.deleteFrom('recipients').where('id', '=', id).where('userId', '=', userId).execute()
}
