import { once } from 'node:events'
import path from 'node:path'
import fastifyStatic from '@fastify/static'
import Fastify from 'fastify'
import { spawnExpo } from '../../dev/launcher/expo.js'

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../dev/build')

async function exportPreview () {
  const [exitCode] = await once(spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY]), 'exit')
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`)
}

/** Builds and serves the browser preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function servePreview () {
  if (process.env.PREVIEW_URL) return

  await exportPreview()
  const app = Fastify({ forceCloseConnections: true })
  app.register(fastifyStatic, { root: OUTPUT_DIRECTORY })
  app.setNotFoundHandler((request, reply) => reply.sendFile('index.html'))
  process.env.PREVIEW_URL = await app.listen({ host: '127.0.0.1', port: 0 })
  return () => app.close()
}
