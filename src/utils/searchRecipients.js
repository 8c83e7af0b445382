import { matchesSearch } from './matchesSearch.js'

/** Matches a number typed in national form, such as '07700 900', against one stored as '+447700900318'. */
function matchesPhoneNumber (phone, query) {
  const digits = query.replace(/[\s()+.-]/g, '').replace(/^0+/, '')
  return phone !== null && digits !== '' && phone.includes(digits)
}

export function searchRecipients (recipients, query) {
  return recipients.filter(({ name, email, phone }) =>
    matchesSearch([name, email], query) || matchesPhoneNumber(phone, query)
  )
}
