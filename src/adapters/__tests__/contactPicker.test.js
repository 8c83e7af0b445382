import { fakeContacts } from '../../../test-support/expo/contacts.js'
import { contactPicker } from '../contactPicker.js'

const COMPANY_CONTACT = { fullName: null, company: 'Harbour Lettings', emails: [], phones: [] }

test('pickContact resolves to null when the user cancels', async () => {
  expect(await contactPicker.pickContact()).toBeNull()
})

test('pickContact names a contact without a personal name by its company', async () => {
  fakeContacts.pickedContact = COMPANY_CONTACT

  expect(await contactPicker.pickContact()).toEqual({ name: 'Harbour Lettings', email: '', phone: '' })
})

test('pickContact rejects with contacts_denied for a contact that limited access excludes', async () => {
  fakeContacts.pickedContact = COMPANY_CONTACT
  fakeContacts.isAccessLimited = true

  await expect(contactPicker.pickContact()).rejects.toMatchObject({ code: 'contacts_denied' })
})
