import { formatCoordinates, formatPhoneNumber, formatTimeCode, getInitials, getReportTitle } from '@sitereel/contract'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import QRCode from 'qrcode'
import { listComments } from '../comments/comments.js'
import { formatDateTime, formatLongDate, formatLongDateTime, formatUtcTimestamp } from '../dates.js'
import { MAP_ATTRIBUTION_LINKS, MAP_IMAGE } from '../map/mapImage.js'
import { getShareUrl } from '../reports/reportLinks.js'

const MAX_CLOCK_OFFSET_S = 5 * 60

/** Formats 168 as '2 min 48 s'. */
function formatDuration (durationS) {
  const minutes = Math.floor(durationS / 60)
  return minutes === 0 ? `${durationS} s` : `${minutes} min ${durationS % 60} s`
}

function createSenderView ({ name, email, phone }) {
  return {
    name,
    initials: getInitials(name),
    email,
    // An address may contain '?' and '&', which would add headers to the message.
    emailUrl: email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    phone: phone && formatPhoneNumber(phone),
    phoneUrl: phone && `tel:${phone}`
  }
}

function createTimesView ({ recordedAt, timeZone, clockOffsetS }) {
  return {
    local: formatDateTime(recordedAt, timeZone),
    localLong: formatLongDateTime(recordedAt, timeZone),
    utc: formatDateTime(recordedAt, 'UTC'),
    iso: recordedAt.toISOString(),
    clockError: Math.abs(clockOffsetS) > MAX_CLOCK_OFFSET_S ? formatDistanceStrict(0, clockOffsetS * 1000) : null
  }
}

function createLocationView ({ lat, lng, accuracyM, isLocationMocked }) {
  if (lat === null) return null
  const coordinates = formatCoordinates({ lat, lng })
  return {
    coordinates,
    // Map apps do not parse the typographic minus sign.
    plainCoordinates: coordinates.replaceAll('−', '-'),
    // Android gives 0 for a position without an accuracy.
    accuracy: accuracyM ? `Accurate to ±${Math.ceil(accuracyM).toLocaleString('en')} m` : 'Accuracy unknown',
    isMocked: isLocationMocked
  }
}

function createCommentView ({ authorName, body, videoTimeS, createdAt }, timeZone) {
  return {
    authorName,
    initials: getInitials(authorName),
    date: formatDateTime(createdAt, timeZone),
    body,
    videoTimeS,
    timeCode: videoTimeS === null ? null : formatTimeCode(videoTimeS)
  }
}

/** The template data that the public page and the evidence archive's report.html share. */
export async function createReportView ({ config, database }, report) {
  const title = getReportTitle(report)
  const brandName = report.senderSnapshot.companyName ?? report.senderSnapshot.name
  const shareUrl = getShareUrl(config, report)
  const comments = await listComments(database, report.id)
  return {
    title,
    documentTitle: `${title} · ${brandName}`,
    hasJobName: report.jobName !== null,
    brandName,
    shareUrl,
    qrCodeSvg: await QRCode.toString(shareUrl, { type: 'svg', margin: 0 }),
    video: { width: report.probe.width, height: report.probe.height, duration: formatDuration(report.durationS) },
    sender: createSenderView(report.senderSnapshot),
    times: createTimesView(report),
    location: createLocationView(report),
    map: { ...MAP_IMAGE, attributionLinks: MAP_ATTRIBUTION_LINKS },
    integrity: {
      sha256: report.sha256,
      received: formatUtcTimestamp(report.receivedAt),
      published: formatUtcTimestamp(report.publishedAt)
    },
    comments: comments.map((comment) => createCommentView(comment, report.timeZone)),
    expiryDate: formatLongDate(report.expiresAt, report.timeZone)
  }
}
