import { randomUUID } from 'node:crypto'
import { recipientInputSchema, reportMetadataSchema, userSchema } from '@sitereel/contract'
import { revokeTokens } from './accountRoutes.js'
import { buildReport, getTimestampInDays, publishReport, signIn } from './store.js'

const DEFAULT_PROFILE = { name: 'Maya Okafor', email: 'maya@example.com', companyName: 'Okafor Roofing' }

/** The functions with which a test arranges and inspects the data in `store`. */
export function createControls (store) {
  const listAccounts = () => [...store.accountsByEmail.values()]
  const findAccount = (userId) => listAccounts().find(({ user }) => user.id === userId)
  const findOwner = (reportId) => listAccounts().find(({ reports }) => reports.has(reportId))
  const getReport = (reportId) => findOwner(reportId)?.reports.get(reportId)

  /** Returns a copy of the user. `changes.entitlement` may be partial. */
  function updateUser (userId, changes) {
    const { user } = findAccount(userId)
    const entitlement = { ...user.entitlement, ...changes.entitlement }
    return userSchema.parse(Object.assign(user, changes, { entitlement }))
  }

  return {
    createAccount (fields = {}) {
      const { token, user } = signIn(store, fields.email ?? DEFAULT_PROFILE.email)
      return { token, user: updateUser(user.id, { ...DEFAULT_PROFILE, ...fields }) }
    },
    getUser: (userId) => findAccount(userId)?.user,
    updateUser,
    endTrial: (userId) => updateUser(userId, { entitlement: { state: 'expired', trialEndsAt: getTimestampInDays(-1) } }),
    revokeTokens: (userId) => revokeTokens(store, findAccount(userId)),

    getSignInCode: (email) => store.signInCodesByEmail.get(email),
    enableSso: (domain) => store.ssoDomains.add(domain),
    /** Returns the URL to which the server redirects once the user has signed in at `authorizationUrl`. */
    authorizeSso: (authorizationUrl) => `sitereel://sso?code=${authorizationUrl.split('/').at(-1)}`,

    addRecipient (userId, { id = randomUUID(), ...fields } = {}) {
      const recipient = { id, ...recipientInputSchema.parse({ name: 'Dan Whitlock', email: 'dan@example.com', ...fields }) }
      findAccount(userId).recipients.set(id, recipient)
      return recipient
    },
    listRecipients: (userId) => [...findAccount(userId).recipients.values()],

    /** Adds a published report. `fields` overrides any field of the response, such as `state` or `alerts`. */
    addReport (userId, fields = {}) {
      const account = findAccount(userId)
      const defaults = { id: randomUUID(), mode: 'hq', recordedAt: getTimestampInDays(0), recipientIds: [randomUUID()] }
      const report = buildReport(store, reportMetadataSchema.parse({ ...defaults, durationS: 20, ...fields }))
      account.reports.set(report.id, report)
      return Object.assign(publishReport(account, report), fields)
    },
    getReport,
    listReports: (userId) => [...findAccount(userId).reports.values()],
    updateReport: (reportId, changes) => Object.assign(getReport(reportId), changes),
    getVideo: (reportId) => Buffer.concat(findOwner(reportId).uploads.get(reportId).segments.map(({ bytes }) => bytes)),

    /** Completed reports stay `processing` until `resumePublishing`. */
    pausePublishing () {
      store.isPublishingPaused = true
    },
    resumePublishing () {
      store.isPublishingPaused = false
      for (const account of listAccounts()) {
        const reports = [...account.reports.values()].filter(({ state }) => state === 'processing')
        reports.forEach((report) => publishReport(account, report))
      }
    }
  }
}
