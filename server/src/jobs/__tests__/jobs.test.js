import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, mock, test } from 'node:test'
import { runOnce } from 'graphile-worker'
import { pauseNextCall } from '../../../test-support/faults.js'
import { startTestServer } from '../../../test-support/testServer.js'
import { enqueueJob } from '../enqueueJob.js'
import { requeueStalledJobs } from '../requeueStalledJobs.js'
import { createTaskList, getWorkerOptions } from '../worker.js'

const server = await startTestServer()
after(() => server.close())
const { dependencies, database } = server

const createJob = (fields) => ({ name: randomUUID(), run: mock.fn(async () => {}), ...fields })
const listRunIds = (job) => job.run.mock.calls.map((call) => call.arguments[1].id)
const runTask = (job, payload) => createTaskList(dependencies, [job])[job.name](payload)
const runQueuedJobs = (job) => runOnce(getWorkerOptions(dependencies), createTaskList(dependencies, [job]))

test('a job that is enqueued twice for one id runs once', async () => {
  const job = createJob()
  for (const id of ['a', 'a', 'b']) await enqueueJob(database, job.name, { id })

  await runQueuedJobs(job)

  assert.deepEqual(listRunIds(job), ['a', 'b'])
})

test('a job does not run before its delay', async () => {
  const job = createJob()
  await enqueueJob(database, job.name, { id: 'a' }, { delayMs: 3_600_000 })

  await runQueuedJobs(job)

  assert.deepEqual(listRunIds(job), [])
})

test('a job does not run when its transaction rolls back', async () => {
  const job = createJob()
  const transaction = await database.startTransaction().execute()
  await enqueueJob(transaction, job.name, { id: 'a' })

  await transaction.rollback().execute()
  await runQueuedJobs(job)

  assert.deepEqual(listRunIds(job), [])
})

test('requeueStalledJobs enqueues a job for each due row', async () => {
  const job = createJob({ findDueIds: async () => ['a', 'b'] })

  await requeueStalledJobs(dependencies, [job])
  await runQueuedJobs(job)

  assert.deepEqual(listRunIds(job), ['a', 'b'])
})

test('a job is skipped while it is already running for that id', async (t) => {
  const job = createJob()
  const firstCall = pauseNextCall(t, job, 'run')
  const firstRun = runTask(job, { id: 'a' })
  await firstCall.called

  await runTask(job, { id: 'a' })
  await runTask(job, { id: 'b' })
  firstCall.resume()
  await firstRun

  assert.deepEqual(listRunIds(job), ['b', 'a'])
})
