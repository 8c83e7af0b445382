import { randomBytes, randomUUID } from 'node:crypto'
import { fireEvent, screen, within } from '@testing-library/react-native'
import { File, Paths } from 'expo-file-system'
import { createQueueStore } from '../src/database/index.js'
import { openAppDatabase } from '../src/session/appDatabase.js'
import { PRIYA, TOM } from './fixtures.js'
import { renderSignedInApp } from './renderApp.js'

export const VIDEO_SIZE_BYTES = 2 * 1024 ** 2

const REPORT_DEFAULTS = { jobName: 'Mill Lane', recipientIds: [PRIYA.id, TOM.id], durationS: 54 }

export const FAILED_FIELDS = {
  state: 'failed',
  attempts: 5,
  lastError: 'network_error',
  lastAttemptAt: new Date('2027-06-15T09:17').toISOString()
}

async function addQueueItem (userId, { reportId = randomUUID(), ...fields }) {
  const item = {
    ...REPORT_DEFAULTS,
    reportId,
    state: 'queued',
    mode: 'hq',
    recordedAt: new Date().toISOString(),
    timeZone: 'Europe/London',
    sizeBytes: VIDEO_SIZE_BYTES,
    localFileUri: `videos/${reportId}.mp4`,
    ...fields
  }
  const file = new File(Paths.document, item.localFileUri)
  file.parentDirectory.create({ idempotent: true })
  await file.write(randomBytes(item.sizeBytes))
  await createQueueStore(await openAppDatabase(), userId).insertItem(item)
  return { ...item, file }
}

function addSentReport (server, userId, { textAlert, ...fields }) {
  const report = server.addReport(userId, { ...REPORT_DEFAULTS, ...fields })
  if (textAlert) Object.assign(report.alerts.find(({ channel }) => channel === 'sms'), textAlert)
  return report
}

/**
 * Renders the signed-in app with reports to Priya and Tom. Each entry of `unsent` overrides the fields of a queue
 * item, and each entry of `sent` those of a published report; its `textAlert` overrides the fields of Tom's text.
 */
export async function renderAppWithReports ({ unsent = [], sent = [], arrange, ...options }) {
  const items = []
  const reports = []
  const app = await renderSignedInApp({
    recipients: [PRIYA, TOM],
    ...options,
    async arrange ({ server, account }) {
      for (const fields of unsent) items.push(await addQueueItem(account.id, fields))
      for (const fields of sent) reports.push(addSentReport(server, account.id, fields))
      await arrange?.({ server, account, items })
    }
  })
  return { ...app, items, reports }
}

/** Opens `route` ('sending' or 'draft') for one unsent report. */
export async function renderUnsentReport (route, fields, arrange) {
  const reportId = randomUUID()
  const app = await renderAppWithReports({ url: `/${route}/${reportId}`, unsent: [{ reportId, ...fields }], arrange })
  return { ...app, item: app.items[0] }
}

/** Opens `route` ('sending' or 'report') for one sent report. */
export async function renderSentReport (route, fields, arrange) {
  const id = randomUUID()
  const app = await renderAppWithReports({ url: `/${route}/${id}`, sent: [{ id, ...fields }], arrange })
  return { ...app, report: app.reports[0] }
}

/** Finds `text` in the Reports list, and not in the upload banner below it. */
export function findListText (text) {
  return within(screen.getByTestId('report-list')).findByText(text)
}

export async function pressReportRow (jobName) {
  await fireEvent.press(await findListText(jobName))
}
