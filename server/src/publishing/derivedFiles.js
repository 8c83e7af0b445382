import { createPoster } from '../media/createPoster.js'
import { createRendition } from '../media/createRendition.js'
import { openReportFile, replaceReportObjects, writeReportObject } from '../reports/reportFiles.js'

const RENDITION_SEGMENT_SIZE_BYTES = 1024 * 1024

/** The files that are made from a report. `create` passes the file's segments to `writeSegment(index, bytes)`. */
const DERIVED_FILES = [
  {
    kind: 'poster',
    isNeeded: () => true,
    async create (dependencies, report, writeSegment) {
      const original = await openReportFile(dependencies, report, 'original')
      await writeSegment(0, await createPoster(original, report.probe))
    }
  },
  {
    kind: 'map',
    isNeeded: (report) => report.lat !== null,
    async create ({ mapRenderer }, { lat, lng, accuracyM }, writeSegment) {
      await writeSegment(0, await mapRenderer.renderMap({ lat, lng, accuracyM }))
    }
  },
  {
    kind: 'rendition',
    isNeeded: (report) => report.probe.needsRendition,
    async create (dependencies, report, writeSegment) {
      const original = await openReportFile(dependencies, report, 'original')
      await createRendition(original, report.probe, { segmentSizeBytes: RENDITION_SEGMENT_SIZE_BYTES, writeSegment })
    }
  }
]

async function listMissingFiles (database, report) {
  const storedRows = await database.selectFrom('reportObjects')
    .select('kind')
    .where('reportId', '=', report.id)
    .where('index', '=', 0)
    .execute()
  return DERIVED_FILES.filter(({ kind, isNeeded }) => isNeeded(report) && !storedRows.some((row) => row.kind === kind))
}

async function storeDerivedFile (dependencies, report, { kind, create }) {
  const rows = []
  await create(dependencies, report, async (index, bytes) => {
    rows.push(await writeReportObject(dependencies, report, { kind, index, bytes }))
  })
  // The rows are inserted together, so a partial file is never served.
  await dependencies.database.transaction()
    .execute((transaction) => replaceReportObjects(transaction, report.id, kind, rows))
}

/** Creates the poster, map and rendition that `report` needs and lacks. Resolves to the kinds that failed. */
export async function createMissingFiles (dependencies, report) {
  const failedKinds = []
  const missingFiles = await listMissingFiles(dependencies.database, report)
  await Promise.all(missingFiles.map(async (file) => {
    try {
      await storeDerivedFile(dependencies, report, file)
    } catch (error) {
      dependencies.logger.error({ err: error, reportId: report.id }, `failed to create the ${file.kind}`)
      failedKinds.push(file.kind)
    }
  }))
  return failedKinds
}
