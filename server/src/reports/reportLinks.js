import { randomInt } from 'node:crypto'

// Link detectors in mail and SMS clients drop a trailing '-' or '_', so base64url is unsuitable.
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'
const TOKEN_LENGTH = 32

export function generatePublicToken () {
  return Array.from({ length: TOKEN_LENGTH }, () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)]).join('')
}

export function getShareUrl (config, report) {
  return `${config.publicUrl}/r/${report.publicToken}`
}
