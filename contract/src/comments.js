import { z } from 'zod'
import { createTextSchema } from './fields.js'
import { MAX_COMMENT_BODY_LENGTH, MAX_NAME_LENGTH } from './limits.js'

export const commentSchema = z.object({
  authorName: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name.' }),
  body: createTextSchema({ maxLength: MAX_COMMENT_BODY_LENGTH, requiredMessage: 'Write a comment.', isMultiline: true })
})
