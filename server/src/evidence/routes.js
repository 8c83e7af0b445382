import { setDownloadName } from '../pages/publicFiles.js'
import { createEvidenceArchive } from './archive.js'
import { getPublicKeyPem } from './signingKey.js'

export function registerSigningKeyRoute (app, dependencies) {
  app.get('/signing-key.pem', { schema: { summary: 'Get the public key that verifies manifests' } }, () =>
    getPublicKeyPem(dependencies)
  )
}

export function registerEvidenceRoutes (app, dependencies) {
  app.get('/manifest.json', { schema: { summary: 'Get the signed manifest' } }, ({ report }, reply) =>
    reply.type('application/json; charset=utf-8').send(report.manifest)
  )

  app.get('/manifest.sig', { schema: { summary: 'Get the raw Ed25519 signature of the manifest' } }, ({ report }, reply) =>
    reply.type('application/octet-stream').send(report.manifestSignature)
  )

  app.route({
    method: ['GET', 'HEAD'],
    url: '/evidence.zip',
    schema: { summary: 'Download the evidence archive' },
    compress: false,
    async handler ({ method, report }, reply) {
      const { stream, sizeBytes } = await createEvidenceArchive(dependencies, report)
      setDownloadName(reply, report, ' - evidence pack.zip')
      reply.type('application/zip').header('content-length', sizeBytes)
      if (method === 'GET') return reply.send(stream)
      stream.destroy()
      return reply.send()
    }
  })
}
