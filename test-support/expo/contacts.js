export const ContactField = { FULL_NAME: 'fullName', COMPANY: 'company', EMAILS: 'emails', PHONES: 'phones' }

export const fakeContacts = {
  /** The details of the contact that the user picks, or null when the user cancels. */
  pickedContact: null,
  isPermissionGranted: true,
  reset () {
    this.pickedContact = null
    this.isPermissionGranted = true
  }
}

export async function requestPermissionsAsync () {
  const granted = fakeContacts.isPermissionGranted
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted }
}

export class Contact {
  static async presentPicker () {
    return fakeContacts.pickedContact && new Contact()
  }

  async getDetails (fields) {
    if (!fakeContacts.isPermissionGranted) throw new Error('Missing permission to read contacts')
    return Object.fromEntries(fields.map((field) => [field, fakeContacts.pickedContact[field]]))
  }
}
