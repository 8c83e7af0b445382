import { createValidationError } from '../http/errors.js'

/** Picks the metadata from `fields`, a request body or a row, as values for the columns of reports. */
export function toMetadataColumns (fields) {
  const { recordedAt, timeZone, recipientIds, jobName, lat, lng, accuracyM, isLocationMocked, durationS } = fields
  if ((lat === null) !== (lng === null)) {
    throw createValidationError({ [lat === null ? 'lat' : 'lng']: 'lat and lng must both be numbers or both be null' })
  }
  return {
    recordedAt: new Date(recordedAt),
    timeZone,
    recipientIds,
    jobName,
    lat,
    lng,
    accuracyM,
    isLocationMocked,
    durationS: durationS === null ? null : Math.round(durationS)
  }
}

// Omits durationS, which the probe replaces.
function serializeMetadata (fields) {
  const recipientIds = fields.recipientIds.toSorted()
  return JSON.stringify({ ...toMetadataColumns(fields), mode: fields.mode, recipientIds, durationS: null })
}

/** Whether the request `body` has the metadata that `completedReport` was completed with. */
export function hasSameMetadata (completedReport, body) {
  const originalMetadata = { ...completedReport, recipientIds: completedReport.originalRecipientIds }
  return serializeMetadata(originalMetadata) === serializeMetadata(body)
}
