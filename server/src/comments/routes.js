import { createCommentSchema } from '@sitereel/contract'
import { createValidationError, logServerError, toApiError } from '../http/errors.js'
import { createRateLimiter } from '../http/rateLimiter.js'
import { createCommentFormView } from '../pages/commentFormView.js'
import { getPageUrls } from '../pages/pageUrls.js'
import { sendReportPage } from '../pages/reportPage.js'
import { sendCommentRetryPage, sendErrorPage } from '../pages/statusPages.js'
import { addComment } from './comments.js'

const MAX_COMMENTS_PER_MINUTE = 10

function parseComment ({ body, report }) {
  const { data, error } = createCommentSchema(report.durationS).safeParse({ ...body })
  if (!error) return data
  throw createValidationError(Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message])))
}

export function registerCommentRoutes (app, dependencies) {
  const rateLimiter = createRateLimiter(dependencies, {
    name: 'comments',
    points: MAX_COMMENTS_PER_MINUTE,
    durationS: 60,
    message: `You can post ${MAX_COMMENTS_PER_MINUTE} comments a minute. Wait a moment, then try again.`
  })

  /** Answers with the form as it was filled in. */
  function sendCommentError (error, request, reply) {
    const apiError = toApiError(error)
    if ([404, 410].includes(apiError.statusCode)) return sendErrorPage(apiError, request, reply)
    logServerError(request, apiError)
    reply.code(apiError.statusCode)
    // The report is not loaded when the body is unreadable, and a server fault may prevent rendering it.
    if (!request.report || apiError.statusCode >= 500) {
      return sendCommentRetryPage(reply, createCommentFormView(request), apiError)
    }
    return sendReportPage(dependencies, request, reply, apiError)
  }

  app.post('/comments', {
    schema: { summary: 'Add a comment from the form fields authorName, body and, optionally, videoTimeS' },
    errorHandler: sendCommentError
  }, async (request, reply) => {
    const fields = parseComment(request)
    await rateLimiter.consume(`${request.report.id} ${request.ip}`)
    await addComment(dependencies, { ...fields, reportId: request.report.id, ipAddress: request.ip })
    return reply.redirect(`${getPageUrls(request).page}#comments`, 303)
  })
}
