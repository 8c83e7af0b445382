import { expect } from '@playwright/test'
import { getButton, getField } from './app.js'

const LABEL_BY_MODE = { live: 'Live', hq: 'High Quality' }

export async function getRecordedDurationS (page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).match(/\d+/g).map(Number)
  return minutes * 60 + seconds
}

/** Presses Record once Capture shows a recipient, and waits until `durationS` of video exists. */
export async function startRecording (page, { mode, jobName, durationS = 1 } = {}) {
  await expect(page.getByRole('button', { name: /^Remove / }).first()).toBeVisible()
  if (mode) await page.getByRole('radio', { name: LABEL_BY_MODE[mode] }).click()
  if (jobName) await getField(page, 'Job name').fill(jobName)
  await getButton(page, 'Record').click()
  await expect.poll(() => getRecordedDurationS(page), { timeout: 60_000 }).toBeGreaterThanOrEqual(durationS)
}

/** Presses Stop, and resolves to the report's id once Sending has opened. */
export async function stopRecording (page) {
  await getButton(page, 'Stop and send').click()
  await page.waitForURL('**/sending/*')
  return page.url().split('/').at(-1)
}

export async function recordReport (page, options) {
  await startRecording(page, options)
  return stopRecording(page)
}
