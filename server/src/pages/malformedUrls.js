// No report URL has a percent escape in its path.
const MALFORMED_REPORT_URL_PATTERN = /^\/r\/[^?]*%/
const NOT_FOUND_PAGE_URL = '/r/'

/** Fastify's `rewriteUrl`. Its router rejects an invalid percent escape before any page route or hook can run. */
export function rewriteMalformedReportUrl ({ url }) {
  return MALFORMED_REPORT_URL_PATTERN.test(url) ? NOT_FOUND_PAGE_URL : url
}
