import { expect } from '@playwright/test'
import { addDays } from 'date-fns'
import { createRecipient, getSignInCode, signIn } from '../../server/test-support/accounts.js'

export const MAYA = {
  name: 'Maya Okafor', email: 'maya@example.com', phone: '+447700900142', companyName: 'Alder & Finch Roofing'
}
export const PRIYA = { name: 'Priya Shah', email: 'priya@example.com', isDefault: true }
export const TOM = { name: 'Tom Reeve', email: 'tom@example.com', phone: '+447700900318', isDefault: true }

export const getButton = (page, name) => page.getByRole('button', { name, exact: true })
export const getField = (page, name) => page.getByRole('textbox', { name, exact: true })
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true })

export async function openTab (page, name) {
  await page.getByRole('tab', { name }).click()
  // Until then, a locator can still match an element of the previous tab.
  await page.getByRole('tab', { name, selected: true }).waitFor()
}

/** Signs in from the Sign in screen, with the code in the real email. */
export async function signInByCode (page, server, email) {
  const earlierMessages = server.smtp.getMessagesTo(email)
  await getField(page, 'Email').fill(email)
  await getButton(page, 'Email me a code').click()
  const message = await server.smtp.waitForMessage(email, (candidate) => !earlierMessages.includes(candidate))
  await getField(page, 'Sign-in code').fill(getSignInCode(message))
}

/** Creates Maya's account on the server. Resolves to `{ token, user, client, recipients }`. */
export async function createAccount (server, { profile, recipients = [] } = {}) {
  const account = await signIn(server, { ...MAYA, ...profile })
  const savedRecipients = await Promise.all(recipients.map((recipient) => createRecipient(account.client, recipient)))
  return { ...account, recipients: savedRecipients }
}

/** Opens the app and signs in to `account`, which leaves it on Capture. */
export async function openApp (page, server, account) {
  await page.goto('/')
  await signInByCode(page, server, account.user.email)
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible()
}

export async function setTrialDaysLeft (server, dayCount) {
  await server.database.updateTable('entitlements').set({ trialEndsAt: addDays(new Date(), dayCount) }).execute()
}
