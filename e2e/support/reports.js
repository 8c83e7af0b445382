import { HTTP_STATUS_BY_ERROR_CODE, MAX_RECIPIENTS_PER_REPORT } from '@sitereel/contract'
import { PermanentDeliveryError } from '../../server/src/alerts/deliveryErrors.js'
import { createPublishedReport } from '../../server/test-support/reports.js'
import { openTab } from './app.js'

export const LONGEST_JOB_NAME =
  'Northern General Hospital, Huntsman Building, east wing plant room – water ingress above the switchgear after the storms'

export const MOST_RECIPIENTS = Array.from({ length: MAX_RECIPIENTS_PER_REPORT }, (_, index) => ({
  name: `Alexandria Featherstonehaugh-Cholmondeley ${index + 10}`,
  email: `alexandria.featherstonehaugh.${index + 10}@northern-claims.example.com`,
  isDefault: true
}))

export const getReportRow = (page, jobName) => page.getByRole('button', { name: new RegExp(`^${jobName}`) })

/** Publishes a report to all recipients of `account`, through the API. */
export async function publishReport (server, account, fields) {
  const recipientIds = account.recipients.map(({ id }) => id)
  const { report } = await createPublishedReport(server, { client: account.client, recipientIds, ...fields })
  return report
}

export async function openReportRow (page, jobName) {
  await openTab(page, 'Reports')
  await getReportRow(page, jobName).click()
}

/** Passes each POST /reports of the app to `handleRoute`, until `page.unrouteAll()`. */
export function interceptReportCreation (page, server, handleRoute) {
  return page.route(`${server.url}/reports`, handleRoute)
}

/** Makes each upload fail at its first attempt, with the API error `code`. */
export function refuseUploads (page, server, code = 'integrity_mismatch') {
  const response = { status: HTTP_STATUS_BY_ERROR_CODE[code], json: { code, message: 'the test refused the upload' } }
  return interceptReportCreation(page, server, (route) => route.fulfill(response))
}

export function refuseNextText (server) {
  const { smsSender } = server.dependencies
  const { sendSms } = smsSender
  smsSender.sendSms = async ({ to }) => {
    smsSender.sendSms = sendSms
    throw new PermanentDeliveryError('address_rejected', `number ${to} is refused`)
  }
}
