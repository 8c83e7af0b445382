import { createHash } from 'node:crypto'
import { readdirSync, readFileSync } from 'node:fs'
import { extname } from 'node:path'

const ASSET_DIRECTORY = new URL('../../assets/page/', import.meta.url)
const FONT_PACKAGE = '@fontsource-variable/inter'
const STYLESHEETS_IN_CASCADE_ORDER = ['base', 'components', 'layout', 'details', 'comments', 'print']
const CONTENT_TYPE_BY_EXTENSION = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2'
}

export const LATIN_FONT_NAME = 'files/inter-latin-wght-normal.woff2'

const readOwnFile = (path) => readFileSync(new URL(path, ASSET_DIRECTORY))
const readPackageFile = (specifier) => readFileSync(new URL(import.meta.resolve(specifier)))

const fontFaceCss = readPackageFile(`${FONT_PACKAGE}/wght.css`).toString()
const pageCss = STYLESHEETS_IN_CASCADE_ORDER.map((name) => readOwnFile(`styles/${name}.css`)).join('\n')

export const assetsByName = new Map([
  ['page.css', Buffer.from(fontFaceCss + pageCss)],
  ['mark.svg', readOwnFile('mark.svg')],
  ['formatting.js', readPackageFile('@sitereel/contract/formatting')],
  ['sha256.js', readPackageFile('hash-wasm/dist/sha256.umd.min.js')],
  ...readdirSync(new URL('scripts/', ASSET_DIRECTORY)).map((name) => [name, readOwnFile(`scripts/${name}`)]),
  ...fontFaceCss.match(/files\/[\w-]+\.woff2/g).map((name) => [name, readPackageFile(`${FONT_PACKAGE}/${name}`)])
])

// One version for all assets, so that their relative imports stay within one release.
const assetVersion = createHash('sha256').update(Buffer.concat([...assetsByName.values()])).digest('hex').slice(0, 12)

export function getAssetUrl (name) {
  return `/assets/${assetVersion}/${name}`
}

/** The stylesheet for a page that is opened without the server. */
export function getInlineStyles () {
  const fontUrl = `data:font/woff2;base64,${assetsByName.get(LATIN_FONT_NAME).toString('base64')}`
  return `@font-face { font-family: 'Inter Variable'; font-weight: 100 900; src: url(${fontUrl}); }\n${pageCss}`
}

export function registerAssetRoutes (app) {
  app.get('/assets/:version/*', { schema: { hide: true }, logLevel: 'warn' }, (request, reply) => {
    const { version, '*': name } = request.params
    if (!assetsByName.has(name)) return reply.callNotFound()
    // During a rolling release, a page can ask this process for another version, which it must not cache.
    reply.header('cache-control', version === assetVersion ? 'public, max-age=31536000, immutable' : 'no-store')
    return reply.type(CONTENT_TYPE_BY_EXTENSION[extname(name)]).send(assetsByName.get(name))
  })
}
