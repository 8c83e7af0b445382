export const ContactField = { FULL_NAME: 'fullName', COMPANY: 'company', EMAILS: 'emails', PHONES: 'phones' }

export const fakeContacts = {
  /** The details of the contact that the user picks, or null when the user cancels. */
  pickedContact: null,
  isPermissionGranted: true,
  /** The user has shared some contacts, and the picked one is not among them. */
  isAccessLimited: false,
  reset () {
    this.pickedContact = null
    this.isPermissionGranted = true
    this.isAccessLimited = false
  }
}

export async function requestPermissionsAsync () {
  const granted = fakeContacts.isPermissionGranted
  const accessPrivileges = fakeContacts.isAccessLimited ? 'limited' : 'all'
  return { granted, accessPrivileges: granted ? accessPrivileges : 'none' }
}

export class Contact {
  static async presentPicker () {
    return fakeContacts.pickedContact && new Contact()
  }

  async getDetails (fields) {
    if (!fakeContacts.isPermissionGranted) throw new Error('Missing permission to read contacts')
    if (fakeContacts.isAccessLimited) throw new Error('Contact not found')
    return Object.fromEntries(fields.map((field) => [field, fakeContacts.pickedContact[field]]))
  }
}
