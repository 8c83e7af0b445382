const SHARED_MESSAGES = {
  report_expired: 'The report expired before this could be sent.',
  account_disabled: 'Your account was switched off before this could be sent.'
}

const MESSAGES_BY_CHANNEL = {
  email: {
    ...SHARED_MESSAGES,
    address_rejected: 'The email couldn’t be sent to this address.',
    message_rejected: 'The mail service refused this email.',
    provider_unavailable: 'The mail service didn’t respond.'
  },
  sms: {
    ...SHARED_MESSAGES,
    address_rejected: 'The text couldn’t be sent to this number.',
    message_rejected: 'The text service refused this message.',
    provider_unavailable: 'The text service didn’t respond.',
    sms_not_configured: 'Text alerts aren’t set up on this server.'
  }
}

export function getAlertErrorMessage ({ channel, error }) {
  return MESSAGES_BY_CHANNEL[channel][error] ?? 'This alert couldn’t be sent.'
}
