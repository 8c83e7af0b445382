import { createCacheStore, createDeletionStore, createQueueStore, createRecipientStore } from '../database/index.js'
import { createSerialRunner } from './serialRunner.js'
import { createUplink } from './uplink.js'

/** Returns a function that reads a list and passes it to `onChange` if it differs from the last one. */
function createListEmitter (readList, onChange) {
  const runSerially = createSerialRunner()
  let emittedJson
  return () => runSerially(async () => {
    const list = await readList()
    const json = JSON.stringify(list)
    if (json === emittedJson) return
    emittedJson = json
    onChange?.(list)
  })
}

/**
 * Returns `options` plus the stores and helpers that every module of the engine shares. `signal` aborts when the
 * engine stops, and `isStarted()` is false in the background task.
 */
export function createContext (options) {
  const { database, userId, signal, onQueueChange, onRecipientsChange, onError } = options
  const queueStore = createQueueStore(database, userId)
  const recipientStore = createRecipientStore(database, userId)
  const pendingTasks = new Set()

  async function listFinishedItems () {
    const items = await queueStore.listItems()
    return items.filter(({ state }) => state !== 'recording')
  }

  /** Reports a rejection of `promise` to `onError`. The returned promise never rejects. */
  function trackTask (promise) {
    const task = promise
      .catch((error) => {
        if (!signal.aborted) onError(error)
      })
      .finally(() => pendingTasks.delete(task))
    pendingTasks.add(task)
    return task
  }

  async function waitForTasks () {
    while (pendingTasks.size > 0) await Promise.all(pendingTasks)
  }

  return {
    ...options,
    queueStore,
    recipientStore,
    deletionStore: createDeletionStore(database, userId),
    cacheStore: createCacheStore(database, userId),
    uplink: createUplink(),
    emitQueue: createListEmitter(listFinishedItems, onQueueChange),
    emitRecipients: createListEmitter(recipientStore.listRecipients, onRecipientsChange),
    trackTask,
    waitForTasks
  }
}
