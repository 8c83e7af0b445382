import { MAX_COMMENT_BODY_LENGTH } from '@sitereel/contract'
import { formatLongDate } from '../dates.js'
import { logServerError, toApiError } from '../http/errors.js'
import { sendPage } from './renderTemplate.js'

const REFRESH_INTERVAL_S = 2

// A file route has set these by the time its first read fails.
const FILE_HEADERS = ['accept-ranges', 'content-disposition', 'content-range', 'etag']

/** Browsers with JavaScript poll for the end of `Retry-After`; the others reload at that interval. */
export function sendPendingPage (reply) {
  return sendPage(reply.header('retry-after', REFRESH_INTERVAL_S), 'status', {
    icon: 'videocamOutline',
    title: 'This report is on its way',
    message: 'The video is still being sent. Keep this page open and it will appear as soon as it arrives.',
    scriptName: 'pending.js',
    refreshIntervalS: REFRESH_INTERVAL_S
  })
}

export function sendNotFoundPage (reply) {
  return sendPage(reply.code(404), 'status', {
    icon: 'unlinkOutline',
    title: 'We can’t find that report',
    message: 'The link may be incomplete. Open it again from your email or text, or ask the sender to resend it.'
  })
}

function sendExpiredPage (reply, { expiresAt, timeZone }) {
  const expiryDate = formatLongDate(expiresAt, timeZone)
  return sendPage(reply, 'status', {
    icon: 'hourglassOutline',
    title: 'This report has expired.',
    message: `Reports are kept for one year. This one expired on ${expiryDate} and its video has been deleted.`
  })
}

function sendServerErrorPage (reply) {
  return sendPage(reply, 'status', {
    icon: 'cloudOfflineOutline',
    title: 'We can’t show this right now',
    message: 'Something went wrong on our side. Try again in a moment, and tell the sender if it keeps happening.',
    canRetry: true
  })
}

export function sendCommentRetryPage (reply, commentForm, apiError) {
  const message = apiError.code === 'payload_too_large'
    ? `A comment can have up to ${MAX_COMMENT_BODY_LENGTH.toLocaleString('en')} characters.`
    : 'Your text is still here. Try again.'
  return sendPage(reply, 'status', { icon: 'cloudOfflineOutline', title: 'Comment not posted', message, commentForm })
}

export function sendErrorPage (error, request, reply) {
  const apiError = toApiError(error)
  logServerError(request, apiError)
  for (const name of FILE_HEADERS) reply.removeHeader(name)
  reply.code(apiError.statusCode)
  if (apiError.code === 'not_found') return sendNotFoundPage(reply)
  if (apiError.code === 'report_expired') return sendExpiredPage(reply, request.report)
  return sendServerErrorPage(reply)
}
