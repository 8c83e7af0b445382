const UNKNOWN_ERROR = ['Something went wrong', 'Try again in a moment.']
const SERVER_ERROR = ['The server had a problem', 'Try again in a few minutes.']

const TITLE_AND_MESSAGE_BY_CODE = {
  // Any request
  network_error: ['Can’t reach the server', 'Check your connection and try again.'],
  unexpected_response: ['This network is in the way', 'Sign in to the Wi-Fi or use mobile data, then try again.'],
  internal_error: SERVER_ERROR,
  service_unavailable: SERVER_ERROR,
  rate_limited: ['Too many tries', 'Wait a while, then try again.'],
  limit_exceeded: ['You’ve reached the limit', 'Remove some recipients, then try again.'],
  validation_failed: ['Some details weren’t accepted', 'Check them and try again.'],
  not_found: ['We couldn’t find that', 'It may have been deleted.'],
  payload_too_large: ['That file is too large', 'It is over the size that the server accepts.'],
  unsupported_media_type: ['That file wasn’t accepted', 'Update Sitereel and try again.'],

  // Sign-in
  unauthorized: ['You’ve been signed out', 'Sign in again to carry on.'],
  invalid_code: ['That code isn’t right', 'Check it and try again.'],
  account_disabled: ['This account is switched off', 'Ask your administrator to turn it back on.'],
  domain_not_allowed: ['This email can’t be used here', 'Sign in with your work email.'],
  sso_required: ['Your company has its own sign-on', 'Use company single sign-on to continue.'],
  sso_not_configured: ['Company sign-on isn’t set up for this email', 'Check it, or get a code instead.'],
  sso_failed: ['Company sign-on didn’t finish', 'Try again, or ask your IT team for access.'],
  sso_cancelled: ['Sign-on was cancelled', 'You haven’t been signed in.'],
  sso_expired: ['Sign-on timed out', 'Try again to start a new one.'],
  sso_foreign_domain: ['That account isn’t from your company', 'Sign in with your work account.'],
  sso_unverified_email: ['Your work email isn’t verified', 'Ask your IT team to verify it, then try again.'],

  // Account
  unsupported_image: ['That image can’t be used', 'Choose a PNG or JPG.'],
  entitlement_expired: ['Your trial has ended', 'Subscribe to send this report. It is safe on this phone.'],
  invalid_receipt: ['We couldn’t confirm that purchase', 'It may belong to another account, or have ended.'],
  contacts_denied: ['Sitereel can’t open your contacts', 'Allow it in Settings, or type the details.'],
  purchase_failed: ['The purchase didn’t go through', 'Check your payment method in the store, then try again.'],
  purchase_unconfirmed: ['We couldn’t confirm your purchase yet', 'Don’t buy again. Tap Restore once you’re connected.'],
  billing_unavailable: ['The store is unavailable', 'Try again later.'],

  // Reports
  integrity_mismatch: ['The video didn’t arrive intact', 'The video was damaged on its way. It is safe on this phone, so try again.'],
  unsupported_video: ['The server can’t read this video', 'It is still on this phone, so you can save a copy.'],
  recording_not_started: ['The recording didn’t start', 'Close other apps that use the camera, then try again.'],
  recording_empty: ['Nothing was recorded', 'The recording stopped before any video was saved. Record it again.'],
  recipient_missing: ['Add a recipient first', 'A report needs at least one person to send it to.'],
  storage_full: ['This phone is almost full', 'Free up some space to record more.'],
  file_missing: ['The video is missing', 'It is no longer on this phone, so this report can’t be sent.'],
  report_immutable: ['This report was already sent', 'A sent report can’t be changed.'],
  report_not_published: ['This report is still on its way', 'Try again once it has been sent.'],
  report_expired: ['This report has expired', 'Reports are kept for one year.']
}

/** Returns the user's words for an error `code`: what happened (`title`) and what to do (`message`). */
export function getErrorMessage (code) {
  // `code` can come from a deep link, so it may name an inherited property.
  const isKnown = Object.hasOwn(TITLE_AND_MESSAGE_BY_CODE, code)
  const [title, message] = isKnown ? TITLE_AND_MESSAGE_BY_CODE[code] : UNKNOWN_ERROR
  return { title, message }
}

/** Returns the title and message of `code` as one string, for display under a field. */
export function getErrorText (code) {
  const { title, message } = getErrorMessage(code)
  return `${title}. ${message}`
}
