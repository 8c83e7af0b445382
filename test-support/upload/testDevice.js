import { existsSync } from 'node:fs'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createApi } from '../../src/api/index.js'
import { migrateDatabase } from '../../src/database/index.js'
import { createUploadEngine } from '../../src/upload/index.js'
import { openTestDatabase } from '../sqlite.js'
import { waitUntil } from '../waitUntil.js'
import { createNodeVideoFiles } from './nodeVideoFiles.js'

const BACKGROUND_TASK_DURATION_MS = 60_000

/** Wraps the async methods of `storage` so that they have no effect once `killSignal` aborts. */
function bindToProcess (storage, killSignal) {
  return Object.fromEntries(Object.keys(storage).map((name) => [name, async (...parameters) => {
    killSignal.throwIfAborted()
    return storage[name](...parameters)
  }]))
}

/** A phone without screens: the real engine, API client and SQLite stores, with what they emit as fields. */
export async function createDevice ({ baseUrl, account }) {
  const directory = await mkdtemp(join(tmpdir(), 'sitereel-device-'))
  const database = openTestDatabase()
  await migrateDatabase(database)
  const engines = []
  let processController = new AbortController()

  const device = {
    directory,
    account,
    database,
    videoFiles: createNodeVideoFiles(directory),
    isOnline: true,
    isForeground: true,
    engine: null,
    items: [],
    recipients: [],
    progressEvents: [],
    publishedReports: [],
    alreadySentIds: [],
    errors: [],

    createEngine () {
      const engine = createUploadEngine({
        database: bindToProcess(database, processController.signal),
        videoFiles: bindToProcess(device.videoFiles, processController.signal),
        userId: device.account.user.id,
        api: createApi({ baseUrl, token: device.account.token }),
        isOnline: () => device.isOnline,
        isForeground: () => device.isForeground,
        onQueueChange: (items) => { device.items = items },
        onRecipientsChange: (recipients) => { device.recipients = recipients },
        onProgress: (reportId, progress) => device.progressEvents.push(progress),
        onPublished: (report) => device.publishedReports.push(report),
        onAlreadySent: (reportId) => device.alreadySentIds.push(reportId),
        onError: (error) => device.errors.push(error)
      })
      engines.push(engine)
      return engine
    },

    async openApp () {
      device.engine = device.createEngine()
      await device.engine.start()
    },

    runBackgroundTask: () => device.createEngine().runQueue({ deadlineMs: Date.now() + BACKGROUND_TASK_DURATION_MS }),

    /** Ends every engine without letting it write anything more. */
    async killApp () {
      processController.abort()
      processController = new AbortController()
      await Promise.all(engines.splice(0).map((engine) => engine.stop()))
    },

    async restartApp () {
      await device.killApp()
      await device.openApp()
    },

    getItem: (reportId) => device.items.find((item) => item.reportId === reportId),
    hasFile: (path) => existsSync(join(device.directory, path)),
    readFile: (path) => readFile(join(device.directory, path)),

    /** Resolves to the item once it has every field value of `expected`. */
    waitForItem: (reportId, expected) => waitUntil(() => {
      const item = device.getItem(reportId)
      return Object.entries(expected).every(([name, value]) => item?.[name] === value) && item
    }),

    waitUntilPublished: (reportId, options) => waitUntil(
      () => !device.getItem(reportId) && device.publishedReports.find(({ id }) => id === reportId),
      options
    ),

    async close () {
      await device.killApp()
      await database.closeAsync()
      await rm(device.directory, { recursive: true })
    }
  }
  return device
}
