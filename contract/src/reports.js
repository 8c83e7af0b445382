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
const recipientIdsSchema = z.array(idSchema).overwrite((ids) => [...new Set(ids)]).min(1).max(MAX_RECIPIENTS_PER_REPORT)

export const jobNameSchema = allowBlank(createTextSchema({ maxLength: MAX_JOB_NAME_LENGTH }))

const recordedAtSchema = timestampSchema
  .refine((text) => text >= '1969' && text < '3000', 'must be in the years 1969 to 2999')

const editableFields = {
  recordedAt: recordedAtSchema,
  timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone'),
  recipientIds: recipientIdsSchema,
  jobName: z.string().nullable().pipe(jobNameSchema),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().nonnegative().nullable(),
  isLocationMocked: z.boolean(),
  durationS: z.number().nonnegative().max(86_400).nullable()
}

const digestFields = {
  sizeBytes: z.int().positive().max(MAX_VIDEO_BYTES).nullable().default(null),
  sha256: sha256Schema.nullable().default(null),
  segmentHashes: z.array(sha256Schema).nullable().default(null)
}

function checkDigest ({ sizeBytes, sha256, segmentHashes }, context) {
  const hasHash = sha256 !== null || segmentHashes !== null
  if (hasHash && sizeBytes === null) {
    context.addIssue({ path: ['sizeBytes'], message: 'is required with sha256 or segmentHashes' })
  }
  if (!hasHash && sizeBytes !== null) {
    context.addIssue({ path: ['sha256'], message: 'sha256 or segmentHashes is required with sizeBytes' })
  }
}

export const digestSchema = z.object(digestFields).superRefine(checkDigest)

export const updateReportSchema = z.object(editableFields).partial()

export const reportMetadataSchema = z.object({
  id: idSchema,
  mode: modeSchema,
  ...editableFields,
  timeZone: editableFields.timeZone.default('UTC'),
  jobName: editableFields.jobName.default(null),
  lat: editableFields.lat.default(null),
  lng: editableFields.lng.default(null),
  accuracyM: editableFields.accuracyM.default(null),
  isLocationMocked: editableFields.isLocationMocked.default(false),
  durationS: editableFields.durationS.default(null)
})

export const createReportSchema = reportMetadataSchema.extend(digestFields).superRefine(checkDigest)

export const resendAlertsSchema = z.object({
  recipientIds: recipientIdsSchema.optional(),
  failedOnly: z.boolean().default(false)
})

const alertSchema = z.object({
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
