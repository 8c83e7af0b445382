import { formatTimeCode, MAX_COMMENT_BODY_LENGTH, videoTimeSchema } from '@sitereel/contract'
import { z } from 'zod'
import { getPageUrls } from './pageUrls.js'

const submittedValuesSchema = z.object({
  authorName: z.string().catch(''),
  body: z.string().catch(''),
  videoTimeS: videoTimeSchema.catch(null)
})

/** The message for the form's notice. Errors of `authorName` and `body` show beside their fields instead. */
function getFailureMessage (apiError) {
  return apiError?.fields ? apiError.fields.videoTimeS : apiError?.message
}

/** The form with whatever `request` submitted, and the messages of `apiError` when that was refused. */
export function createCommentFormView (request, apiError) {
  const values = submittedValuesSchema.parse({ ...request.body })
  return {
    // The fragment scrolls a refused form into view when there is no JavaScript.
    actionUrl: `${getPageUrls(request).comments}#comment-form`,
    values,
    timeCode: formatTimeCode(values.videoTimeS ?? 0),
    maxBodyLength: MAX_COMMENT_BODY_LENGTH,
    fieldErrors: apiError?.fields ?? {},
    failureMessage: getFailureMessage(apiError)
  }
}
