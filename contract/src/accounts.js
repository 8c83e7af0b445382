import { z } from 'zod'
import { entitlementSchema } from './entitlements.js'
import { allowBlank, createContactSchema, createTextSchema, timestampSchema } from './fields.js'
import { MAX_COMPANY_NAME_LENGTH, MAX_NAME_LENGTH } from './limits.js'

export const profileSchema = createContactSchema({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter your name.' }),
  companyName: allowBlank(createTextSchema({ maxLength: MAX_COMPANY_NAME_LENGTH }))
})

export const userSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  companyName: z.string().nullable(),
  logoUrl: z.string().nullable(),
  createdAt: timestampSchema,
  entitlement: entitlementSchema
})

export function isProfileComplete (user) {
  return Boolean(user.name && (user.email || user.phone))
}
