import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts'

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.EMAILS, ContactField.PHONES]

const isMobile = ({ label }) => /mobile|cell|iphone/i.test(label)

/** Resolves to `{ name, email, phone }` as the address book holds them, or null when cancelled. */
async function pickContact () {
  // The picker returns only an id, and reading that contact needs the permission.
  const { granted } = await requestPermissionsAsync()
  if (!granted) throw Object.assign(new Error('the contacts permission is denied'), { code: 'contacts_denied' })

  const contact = await Contact.presentPicker()
  if (!contact) return null

  const { fullName, company, emails, phones } = await contact.getDetails(FIELDS)
  const phone = phones.find(isMobile) ?? phones[0]
  return { name: fullName || company || '', email: emails[0]?.address ?? '', phone: phone?.number ?? '' }
}

export const contactPicker = { pickContact }
