import helmet from '@fastify/helmet'

const SELF = "'self'"
const NONE = "'none'"

const HELMET_OPTIONS = {
  // The default policy upgrades requests to HTTPS, which breaks a page that is served over plain HTTP.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // Some versions of Safari load the icons of their own video controls from data: URLs.
      imgSrc: [SELF, 'data:'],
      // "Check a file" hashes with WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE]
    }
  },
  referrerPolicy: { policy: 'no-referrer' },
  // Link previews show the poster on other origins.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  xFrameOptions: false
}

export async function registerSecurityHeaders (app) {
  await app.register(helmet, HELMET_OPTIONS)
  app.addHook('onRequest', async (request, reply) => {
    // Browsers revalidate every use, so expiry and account closure take effect at once.
    reply.headers({ 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex, nofollow' })
  })
}
