import parseRange from 'range-parser'

const UNSATISFIABLE_RANGE = -1

/** Returns `{ start, end }`, UNSATISFIABLE_RANGE, or null when the whole file is to be sent. */
function getRequestedRange (headers, { sizeBytes, etag }) {
  const isStale = 'if-range' in headers && headers['if-range'] !== etag
  if (!headers.range?.startsWith('bytes=') || isStale) return null
  // range-parser rejects a suffix that is longer than the file, which RFC 9110 defines as the whole file.
  const header = headers.range.replace(/^bytes=-(\d+)$/, (_, length) => `bytes=-${Math.min(length, sizeBytes)}`)
  const ranges = parseRange(sizeBytes, header, { combine: true })
  if (ranges === UNSATISFIABLE_RANGE) return UNSATISFIABLE_RANGE
  // A malformed header is a negative number here.
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : null
}

/** Answers a GET or HEAD request with a stored file, honouring Range, If-Range and If-None-Match. */
export function sendSource (request, reply, source, contentType) {
  const { sizeBytes, etag } = source
  reply.headers({ etag, 'accept-ranges': 'bytes' })
  if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send()

  const range = getRequestedRange(request.headers, source)
  if (range === UNSATISFIABLE_RANGE) return reply.code(416).header('content-range', `bytes */${sizeBytes}`).send()

  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 }
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${sizeBytes}`)
  reply.type(contentType).header('content-length', end - start + 1)
  return request.method === 'HEAD' ? reply.send() : reply.send(source.createReadStream({ start, end }))
}
