import { sign } from 'node:crypto'
import { getSigningKey } from './signingKey.js'

const MANIFEST_VERSION = 1

function createManifest (report) {
  const { lat, lng, accuracyM, isLocationMocked } = report
  const { name, email, phone, companyName } = report.senderSnapshot
  return {
    version: MANIFEST_VERSION,
    reportId: report.id,
    sha256: report.sha256,
    sizeBytes: report.sizeBytes,
    durationS: report.durationS,
    jobName: report.jobName,
    recordedAt: report.recordedAt,
    timeZone: report.timeZone,
    receivedAt: report.receivedAt,
    publishedAt: report.publishedAt,
    clockOffsetS: report.clockOffsetS,
    location: lat === null ? null : { lat, lng, accuracyM, isLocationMocked },
    sender: { name, email, phone, companyName }
  }
}

/** Returns two Buffers: the manifest's JSON, and the raw Ed25519 signature of exactly those bytes. */
export async function signManifest (dependencies, report) {
  const manifest = Buffer.from(`${JSON.stringify(createManifest(report), null, 2)}\n`)
  return { manifest, manifestSignature: sign(null, manifest, await getSigningKey(dependencies)) }
}
