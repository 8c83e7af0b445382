import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { Eta } from 'eta'
import { colors, styles } from './styles.js'

const eta = new Eta({ views: join(import.meta.dirname, '..'), autoEscape: true, cache: true })

export function createDataUrl (contentType, bytes) {
  return `data:${contentType};base64,${bytes.toString('base64')}`
}

function readIcon (fileName) {
  return createDataUrl('image/png', readFileSync(join(import.meta.dirname, 'icons', fileName)))
}

const icons = {
  calendar: readIcon('calendar.png'),
  clock: readIcon('clock.png'),
  mark: readIcon('mark.png'),
  markMuted: readIcon('markMuted.png'),
  play: readIcon('play.png')
}

/** Renders the HTML part of an email. `templatePath` is relative to server/src. */
export function renderEmail (templatePath, data) {
  return eta.render(templatePath, { ...data, colors, styles, icons })
}
