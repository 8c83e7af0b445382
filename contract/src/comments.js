import { z } from 'zod'
import { createTextSchema } from './fields.js'
import { MAX_COMMENT_BODY_LENGTH, MAX_NAME_LENGTH } from './limits.js'

const INVALID_VIDEO_TIME_MESSAGE = 'That moment isn’t in this video.'

/** A position in the video in whole seconds, from a form field or a query. Absent or blank is null. */
export const videoTimeSchema = z.preprocess(
  (value) => (value === '' ? null : value ?? null),
  z.coerce.number(INVALID_VIDEO_TIME_MESSAGE).nonnegative(INVALID_VIDEO_TIME_MESSAGE).overwrite(Math.floor).nullable()
)

export function createCommentSchema (videoDurationS) {
  return z.object({
    authorName: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name.' }),
    body: createTextSchema({ maxLength: MAX_COMMENT_BODY_LENGTH, requiredMessage: 'Write a comment.', isMultiline: true }),
    videoTimeS: videoTimeSchema.refine((videoTimeS) => videoTimeS <= videoDurationS, INVALID_VIDEO_TIME_MESSAGE)
  })
}
