import { hash } from 'node:crypto'
import { ZipFile } from 'yazl'
import { openReportFile } from '../reports/reportFiles.js'
import { renderArchivedPage } from './archivedPage.js'
import { renderReadme } from './readme.js'
import { getPublicKeyPem } from './signingKey.js'

/** Resolves to the bytes of every entry except the video, by file name. */
async function createDocuments (dependencies, report, videoName) {
  const documents = {
    'README.txt': Buffer.from(renderReadme(dependencies.config, report, videoName)),
    'report.html': Buffer.from(await renderArchivedPage(dependencies, report, videoName)),
    'manifest.json': report.manifest,
    'manifest.sig': report.manifestSignature,
    'signing-key.pem': Buffer.from(await getPublicKeyPem(dependencies))
  }
  const checksumLines = [`${report.sha256}  ${videoName}\n`]
  for (const [name, bytes] of Object.entries(documents)) checksumLines.push(`${hash('sha256', bytes)}  ${name}\n`)
  return { ...documents, SHA256SUMS: Buffer.from(checksumLines.join('')) }
}

// yazl forwards neither a read error to its output, nor the output's closing to its input.
function openLinkedStream (source, outputStream) {
  const stream = source.createReadStream()
  stream.on('error', (error) => outputStream.destroy(error))
  outputStream.on('close', () => stream.destroy())
  return stream
}

/** Resolves to `{ stream, sizeBytes }`. The video is read only as fast as `stream` is consumed. */
export async function createEvidenceArchive (dependencies, report) {
  const videoName = `video.${report.probe.container}`
  const documents = await createDocuments(dependencies, report, videoName)
  const video = await openReportFile(dependencies, report, 'original')

  const zipFile = new ZipFile()
  // Without compression the size is known in advance, so a browser shows progress and detects a truncation.
  const entryOptions = { compress: false, mtime: report.publishedAt }
  for (const [name, bytes] of Object.entries(documents)) zipFile.addBuffer(bytes, name, entryOptions)
  const videoStream = openLinkedStream(video, zipFile.outputStream)
  zipFile.addReadStream(videoStream, videoName, { ...entryOptions, size: video.sizeBytes })

  const sizeBytes = await new Promise((resolve) => zipFile.end(resolve))
  return { stream: zipFile.outputStream, sizeBytes }
}
