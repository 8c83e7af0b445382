import { z } from 'zod'
import { createContactSchema, createTextSchema } from './fields.js'
import { MAX_NAME_LENGTH } from './limits.js'

export const recipientInputSchema = createContactSchema({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter a name.' }),
  isDefault: z.boolean().default(false)
})

export const recipientSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  isDefault: z.boolean()
})

export const recipientListSchema = z.object({ recipients: z.array(recipientSchema) })
