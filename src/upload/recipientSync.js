import { isPermanentError } from '../api/errors.js'
import { rethrowUnlessRequestError } from './errors.js'
import { createSerialRunner } from './serialRunner.js'

/** Recipients are written to SQLite first and sent later, so that they can be edited without a network. */
export function createRecipientSync ({ api, recipientStore, signal, isOnline, emitRecipients, trackTask }) {
  // A list that was fetched during a push could undo that push.
  const runSerially = createSerialRunner()

  /** Resolves to null, or to the code with which the server refuses this change. */
  async function sendChange ({ id, pendingChange, name, email, phone, isDefault }) {
    try {
      if (pendingChange === 'delete') await api.recipients.deleteRecipient(id, { signal })
      else await api.recipients.saveRecipient(id, { name, email, phone, isDefault }, { signal })
      return null
    } catch (error) {
      if (!isPermanentError(error)) throw error
      return error.code
    }
  }

  async function sendPendingChanges () {
    for (const change of await recipientStore.listPendingChanges()) {
      const syncError = await sendChange(change)
      await recipientStore.settleChange(change, syncError)
      // Only a refusal changes the list, which can have 5,000 rows to read and sort.
      if (syncError) await emitRecipients()
    }
  }

  async function pushAndPullRecipients () {
    await sendPendingChanges()
    const { recipients } = await api.recipients.listRecipients({ signal })
    await recipientStore.replaceSyncedRecipients(recipients)
    await emitRecipients()
  }

  async function runIfOnline (task) {
    if (isOnline()) await trackTask(runSerially(task).catch(rethrowUnlessRequestError))
  }

  async function commitChange (pendingWrite) {
    await pendingWrite
    await emitRecipients()
    runIfOnline(sendPendingChanges)
  }

  return {
    saveRecipient: (recipient) => commitChange(recipientStore.saveRecipient(recipient)),
    deleteRecipient: (id) => commitChange(recipientStore.deleteRecipient(id)),
    syncRecipients: () => runIfOnline(pushAndPullRecipients),
    retryChanges: () => runIfOnline(sendPendingChanges),

    /** Rejects if a change is left pending. With nothing to push, it does not wait for a running sync. */
    async pushChanges () {
      const changes = await recipientStore.listPendingChanges()
      if (changes.length > 0) await runSerially(sendPendingChanges)
    }
  }
}
