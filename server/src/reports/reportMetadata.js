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

/** Ignores `durationS`, which the probe replaces, and the recipients that a resend has added since. */
export function hasSameMetadata (report, fields) {
  const serialize = (metadata) => JSON.stringify(toMetadataColumns({ ...metadata, durationS: null, recipientIds: [] }))
  return report.mode === fields.mode &&
    serialize(report) === serialize(fields) &&
    fields.recipientIds.every((id) => report.recipientIds.includes(id))
}
