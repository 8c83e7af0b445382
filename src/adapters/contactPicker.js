import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts'

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.EMAILS, ContactField.PHONES]

const isMobile = ({ label }) => /mobile|cell|iphone/i.test(label)

function createAccessError (message, options) {
  return Object.assign(new Error(message, options), { code: 'contacts_denied' })
}

async function readDetails (contact, accessPrivileges) {
  try {
    return await contact.getDetails(FIELDS)
  } catch (error) {
    // With limited access on iOS, the picker also lists the contacts that the app cannot read.
    if (accessPrivileges !== 'limited') throw error
    throw createAccessError(`limited access excludes contact ${contact.id}`, { cause: error })
  }
}

/** Resolves to `{ name, email, phone }` as the address book holds them, or null when cancelled. */
async function pickContact () {
  // The picker returns only an id, and reading that contact needs the permission.
  const { granted, accessPrivileges } = await requestPermissionsAsync()
  if (!granted) throw createAccessError('the contacts permission is denied')

  const contact = await Contact.presentPicker()
  if (!contact) return null

  const { fullName, company, emails, phones } = await readDetails(contact, accessPrivileges)
  const phone = phones.find(isMobile) ?? phones[0]
  return { name: fullName || company || '', email: emails[0]?.address ?? '', phone: phone?.number ?? '' }
}

export const contactPicker = { pickContact }
