import { getReportTitle } from '@sitereel/contract'
import { formatDateTime, formatLongDate } from '../dates.js'
import { getMessageId } from '../mail/mailer.js'
import { renderEmail } from '../mail/renderEmail.js'
import { getShareUrl } from '../reports/reportLinks.js'

const explanationText = 'Reports are kept for one year, then deleted. To keep one, download its evidence pack: ' +
  'the original video, the report and the proof that nothing has changed.'

function createReportView (config, report) {
  return {
    title: getReportTitle(report),
    recordedAtText: `Recorded ${formatDateTime(report.recordedAt, report.timeZone)}`,
    expiresAtText: `Expires ${formatLongDate(report.expiresAt, report.timeZone)}`,
    archiveUrl: `${getShareUrl(config, report)}/evidence.zip`
  }
}

function renderReminderText ({ subject, reports }) {
  const entries = reports.map(({ title, recordedAtText, expiresAtText, archiveUrl }) =>
    [title, recordedAtText, expiresAtText, archiveUrl].join('\n')
  )
  return `${[subject, explanationText, ...entries].join('\n\n')}\n`
}

export function buildExpiryReminder (config, to, reports) {
  const view = {
    to,
    subject: reports.length === 1 ? '1 report expires soon' : `${reports.length} reports expire soon`,
    previewText: explanationText,
    explanationText,
    reports: reports.map((report) => createReportView(config, report))
  }
  return {
    to,
    messageId: getMessageId(config, `expiry.${reports.at(-1).id}`),
    subject: view.subject,
    text: renderReminderText(view),
    html: renderEmail('notifications/templates/expiryReminder', view)
  }
}
