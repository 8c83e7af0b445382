/** An onRequest hook. HTTP clients send their default Content-Type even without a body, which Fastify rejects. */
export async function ignoreContentTypeOfEmptyBody ({ raw: { headers } }) {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0
  if (!hasBody) delete headers['content-type']
}
