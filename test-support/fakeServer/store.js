import { randomBytes, randomUUID } from 'node:crypto'
import { RETENTION_DAYS, TRIAL_DAYS } from '@sitereel/contract'

const DAY_MS = 24 * 60 * 60 * 1000

export function getTimestampInDays (dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString()
}

export function createStore () {
  return {
    url: null,
    isPublishingPaused: false,
    ssoDomains: new Set(),
    ssoRequestsByCode: new Map(),
    signInCodesByEmail: new Map(),
    accountsByEmail: new Map(),
    accountsByToken: new Map()
  }
}

/** Returns a new token for the account of `email`, which is created on first use. */
export function signIn (store, email) {
  if (!store.accountsByEmail.has(email)) {
    const entitlement = { state: 'trial', trialEndsAt: getTimestampInDays(TRIAL_DAYS), renewsAt: null, source: 'store' }
    const profile = { name: '', email, phone: null, companyName: null, logoUrl: null }
    const user = { id: randomUUID(), ...profile, createdAt: getTimestampInDays(0), entitlement }
    store.accountsByEmail.set(email, { email, user, recipients: new Map(), reports: new Map(), uploads: new Map() })
  }
  const account = store.accountsByEmail.get(email)
  const token = randomUUID()
  store.accountsByToken.set(token, account)
  return { token, user: account.user }
}

export function buildReport (store, metadata) {
  return {
    state: 'uploading',
    sizeBytes: null,
    sha256: null,
    shareUrl: `${store.url}/r/${randomBytes(16).toString('hex')}`,
    posterUrl: null,
    commentCount: 0,
    isUndelivered: false,
    firstViewedAt: null,
    publishedAt: null,
    expiresAt: null,
    alerts: [],
    ...metadata
  }
}

export function buildAlerts (account, recipientIds) {
  const recipients = recipientIds.flatMap((id) => account.recipients.get(id) ?? [])
  return recipients.flatMap(({ id: recipientId, name: recipientName, email, phone }) =>
    [{ channel: 'email', address: email }, { channel: 'sms', address: phone }]
      .filter(({ address }) => address)
      .map((target) => ({ id: randomUUID(), recipientId, recipientName, ...target, state: 'sent', providerId: null, error: null }))
  )
}

export function publishReport (account, report) {
  return Object.assign(report, {
    state: 'published',
    posterUrl: `${report.shareUrl}/poster`,
    publishedAt: getTimestampInDays(0),
    expiresAt: getTimestampInDays(RETENTION_DAYS),
    alerts: buildAlerts(account, report.recipientIds)
  })
}
