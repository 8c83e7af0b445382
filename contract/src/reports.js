import { z } from 'zod'
import { allowBlank, createTextSchema, idSchema, sha256Schema, timestampSchema } from './fields.js'
import { MAX_JOB_NAME_LENGTH, MAX_RECIPIENTS_PER_REPORT, MAX_VIDEO_BYTES } from './limits.js'

function isTimeZone (timeZone) {
  try {
    Intl.DateTimeFormat('en', { timeZone })
    return true
  } catch {
    return false
  }
}

const modeSchema = z.enum(['live', 'hq'])
const recipientIdsSchema = z.array(idSchema).min(1).max(MAX_RECIPIENTS_PER_REPORT)

export const jobNameSchema = allowBlank(createTextSchema({ maxLength: MAX_JOB_NAME_LENGTH }))

export const reportMetadataSchema = z.object({
  id: idSchema,
  mode: modeSchema,
  recordedAt: timestampSchema,
  timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone').default('UTC'),
  recipientIds: recipientIdsSchema,
  jobName: jobNameSchema,
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  accuracyM: z.number().nonnegative().nullable().default(null),
  isLocationMocked: z.boolean().default(false),
  durationS: z.number().nonnegative().max(86_400).nullable().default(null)
})

export const digestSchema = z.object({
  sizeBytes: z.int().positive().max(MAX_VIDEO_BYTES).optional(),
  sha256: sha256Schema.optional(),
  segmentHashes: z.array(sha256Schema).optional()
})

export const createReportSchema = reportMetadataSchema.extend(digestSchema.shape)

export const resendAlertsSchema = z.object({
  recipientIds: recipientIdsSchema.optional(),
  failedOnly: z.boolean().default(false)
})

export const alertSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  recipientName: z.string().nullable(),
  address: z.string().nullable(),
  channel: z.enum(['email', 'sms']),
  state: z.enum(['pending', 'sent', 'failed']),
  providerId: z.string().nullable(),
  error: z.string().nullable()
})

export const alertListSchema = z.object({ alerts: z.array(alertSchema) })

export const reportSchema = z.object({
  id: z.string(),
  mode: modeSchema,
  state: z.enum(['uploading', 'processing', 'published', 'expired']),
  recordedAt: timestampSchema,
  timeZone: z.string(),
  recipientIds: z.array(z.string()),
  jobName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  isLocationMocked: z.boolean(),
  durationS: z.number().nullable(),
  sizeBytes: z.number().nullable(),
  sha256: z.string().nullable(),
  shareUrl: z.string(),
  posterUrl: z.string().nullable(),
  commentCount: z.number(),
  isUndelivered: z.boolean().describe('Every alert of the report has failed'),
  firstViewedAt: timestampSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  storedSegmentCount: z.number().optional().describe('From POST /reports, while the report is uploading'),
  missingSegmentIndexes: z.array(z.number()).optional().describe('From complete, while the report is uploading')
})

export const reportDetailSchema = reportSchema.extend(alertListSchema.shape)

export const reportListSchema = z.object({ reports: z.array(reportSchema), nextCursor: z.string().nullable() })
