import { formatPhoneNumber, getReportTitle } from '@sitereel/contract'
import { readLogo } from '../accounts/logos.js'
import { formatDateTime, formatLongDate, formatTime } from '../dates.js'
import { getDefaultSender, getMessageId } from '../mail/mailer.js'
import { renderEmail } from '../mail/renderEmail.js'
import { readReportFile } from '../reports/reportFiles.js'
import { getShareUrl } from '../reports/reportLinks.js'
import { createLogoImage, createPreviewDataUrl } from './emailImages.js'

function getContactText ({ email, phone }) {
  if (!email) return 'Questions? Call'
  return phone ? 'Questions? Reply to this email or call' : 'Questions? Reply to this email'
}

function formatRecordedAt ({ recordedAt, timeZone }) {
  const localText = formatDateTime(recordedAt, timeZone)
  return timeZone === 'UTC' ? localText : `${localText} (${formatTime(recordedAt, 'UTC')})`
}

function createAlertView (config, report) {
  const { name: senderName, phone, companyName } = report.senderSnapshot
  return {
    subject: report.jobName ? `Report: ${report.jobName}` : `Video report from ${senderName}`,
    previewText: `${senderName} sent you a video report`,
    brandName: companyName ?? senderName,
    senderName,
    title: getReportTitle(report),
    recordedAtText: formatRecordedAt(report),
    shareUrl: getShareUrl(config, report),
    contactText: getContactText(report.senderSnapshot),
    phone,
    phoneText: phone && formatPhoneNumber(phone),
    availabilityText: `Available until ${formatLongDate(report.expiresAt, report.timeZone)}`
  }
}

// The link ends its line, or a client could take the punctuation after it for part of the URL.
function renderAlertText (view) {
  return `${view.previewText}

${view.title}
${view.recordedAtText}

Watch the report:
${view.shareUrl}

No app or account needed. ${[view.contactText, view.phoneText].filter(Boolean).join(' ')}.

${view.availabilityText}
Made with Sitereel
`
}

async function createImages (dependencies, report) {
  const posterBytes = await readReportFile(dependencies, report, 'poster')
  const logo = report.isLogoVisible && await readLogo(dependencies, report.logoId)
  return {
    previewDataUrl: posterBytes && await createPreviewDataUrl(posterBytes, report.durationS),
    logo: logo && await createLogoImage(logo.bytes)
  }
}

export async function buildAlertEmail (dependencies, report, alert) {
  const { config, logger } = dependencies
  const { email } = report.senderSnapshot
  const view = createAlertView(config, report)
  const images = await createImages(dependencies, report).catch((error) => {
    logger.error({ err: error, alertId: alert.id }, 'sending the alert email without its images')
    return {}
  })
  return {
    messageId: getMessageId(config, alert.id),
    from: { ...getDefaultSender(config), name: view.brandName },
    replyTo: email && { name: view.senderName, address: email },
    to: { name: alert.recipientName, address: alert.address },
    subject: view.subject,
    text: renderAlertText(view),
    html: renderEmail('alerts/templates/alert', { ...view, ...images })
  }
}

export function buildAlertSms (config, report, alert) {
  const parts = [`${report.senderSnapshot.name} sent you a video report:`, report.jobName, getShareUrl(config, report)]
  return { to: alert.address, body: parts.filter(Boolean).join(' ') }
}
