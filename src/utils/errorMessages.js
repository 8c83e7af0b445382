const UNKNOWN_ERROR = { title: 'Something went wrong', message: 'Try again in a moment.' }
const SERVER_ERROR = { title: 'The server had a problem', message: 'Try again in a few minutes.' }

const ERROR_BY_CODE = {
  // Any request
  network_error: { title: 'Can’t reach the server', message: 'Check your connection and try again.' },
  unexpected_response: {
    title: 'This network is in the way',
    message: 'Sign in to the Wi-Fi or use mobile data, then try again.'
  },
  internal_error: SERVER_ERROR,
  service_unavailable: SERVER_ERROR,
  rate_limited: { title: 'Too many tries', message: 'Wait a while, then try again.' },
  limit_exceeded: { title: 'You’ve reached the limit', message: 'Remove some recipients, then try again.' },
  validation_failed: { title: 'Some details weren’t accepted', message: 'Check them and try again.' },
  not_found: { title: 'We couldn’t find that', message: 'It may have been deleted.' },
  payload_too_large: { title: 'That file is too large', message: 'It is over the size that the server accepts.' },
  unsupported_media_type: { title: 'That file wasn’t accepted', message: 'Update Sitereel and try again.' },

  // Sign-in
  unauthorized: { title: 'You’ve been signed out', message: 'Sign in again to carry on.' },
  invalid_code: { title: 'That code isn’t right', message: 'Check it and try again.' },
  account_disabled: { title: 'This account is switched off', message: 'Ask your administrator to turn it back on.' },
  domain_not_allowed: { title: 'This email can’t be used here', message: 'Sign in with your work email.' },
  sso_required: { title: 'Your company has its own sign-on', message: 'Use company single sign-on to continue.' },
  sso_not_configured: {
    title: 'Company sign-on isn’t set up for this email',
    message: 'Check it, or get a code instead.'
  },
  sso_failed: { title: 'Company sign-on didn’t finish', message: 'Try again, or ask your IT team for access.' },
  sso_cancelled: { title: 'Sign-on was cancelled', message: 'You haven’t been signed in.' },
  sso_expired: { title: 'Sign-on timed out', message: 'Try again to start a new one.' },
  sso_foreign_domain: { title: 'That account isn’t from your company', message: 'Sign in with your work account.' },
  sso_unverified_email: {
    title: 'Your work email isn’t verified',
    message: 'Ask your IT team to verify it, then try again.'
  },

  // Account
  unsupported_image: { title: 'That image can’t be used', message: 'Choose a PNG or JPG.' },
  entitlement_expired: {
    title: 'Your trial has ended',
    message: 'Subscribe to send this report. It is safe on this phone.'
  },
  invalid_receipt: {
    title: 'We couldn’t confirm that purchase',
    message: 'It may belong to another account, or have ended.'
  },
  contacts_denied: {
    title: 'Sitereel can’t open your contacts',
    message: 'Allow it in Settings, or type the details.'
  },
  purchase_failed: {
    title: 'The purchase didn’t go through',
    message: 'Check your payment method in the store, then try again.'
  },
  purchase_unconfirmed: {
    title: 'We couldn’t confirm your purchase yet',
    message: 'Don’t buy again. Tap Restore once you’re connected.'
  },
  billing_unavailable: { title: 'The store is unavailable', message: 'Try again later.' },

  // Reports
  integrity_mismatch: {
    title: 'The video didn’t arrive intact',
    message: 'The video was damaged on its way. It is safe on this phone, so try again.'
  },
  unsupported_video: {
    title: 'The server can’t read this video',
    message: 'It is still on this phone, so you can save a copy.'
  },
  recording_not_started: {
    title: 'The recording didn’t start',
    message: 'Close other apps that use the camera, then try again.'
  },
  recording_empty: {
    title: 'Nothing was recorded',
    message: 'The recording stopped before any video was saved. Record it again.'
  },
  recipient_missing: { title: 'Add a recipient first', message: 'A report needs at least one person to send it to.' },
  storage_full: { title: 'This phone is almost full', message: 'Free up some space to record more.' },
  file_missing: {
    title: 'The video is missing',
    message: 'It is no longer on this phone, so this report can’t be sent.'
  },
  report_immutable: { title: 'This report was already sent', message: 'A sent report can’t be changed.' },
  report_not_published: { title: 'This report is still on its way', message: 'Try again once it has been sent.' },
  report_expired: { title: 'This report has expired', message: 'Reports are kept for one year.' }
}

/** Returns the user's words for an error `code`: what happened (`title`) and what to do (`message`). */
export function getErrorMessage (code) {
  // `code` can come from a deep link, so it may name an inherited property.
  return Object.hasOwn(ERROR_BY_CODE, code) ? ERROR_BY_CODE[code] : UNKNOWN_ERROR
}

/** Returns the title and message of `code` as one string, for display under a field. */
export function getErrorText (code) {
  const { title, message } = getErrorMessage(code)
  return `${title}. ${message}`
}
