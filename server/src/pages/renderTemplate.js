import { fileURLToPath } from 'node:url'
import { Eta } from 'eta'
import * as ionicons from 'ionicons/icons'
import { assetsByName, getAssetUrl, LATIN_FONT_NAME } from './assets.js'

const eta = new Eta({ views: fileURLToPath(new URL('templates', import.meta.url)), autoEscape: true, cache: true })

/** `name` is an export of ionicons/icons, or 'mark' for Sitereel's own. */
function renderIcon (name) {
  const svg = name === 'mark' ? assetsByName.get('mark.svg') : ionicons[name].replace('data:image/svg+xml;utf8,', '')
  return `<span class="icon" aria-hidden="true">${svg}</span>`
}

export function renderTemplate (name, view) {
  return eta.render(name, { ...view, renderIcon, getAssetUrl, fontUrl: getAssetUrl(LATIN_FONT_NAME) })
}

export function sendPage (reply, name, view) {
  return reply.type('text/html; charset=utf-8').send(renderTemplate(name, view))
}
