import { createAccount, getButton, getField, getHeading, openApp, openTab, PRIYA, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { saveScreenshot } from '../support/screenshots.js'

const OTHER_RECIPIENTS = [
  { name: 'Dan Whitlock', email: null, phone: '+447700900527' },
  { name: 'Helen Marsh', email: 'helen@example.com', phone: '+447700900764' },
  { name: 'Luis Ortega', email: 'luis@example.com' },
  { name: 'Site Office', email: 'site.office@alderfinch.example', isDefault: true }
]

async function openRecipients (page, server, recipients) {
  await openApp(page, server, await createAccount(server, { recipients }))
  await openTab(page, 'Recipients')
}

test('empty list and new recipient', async ({ page, server }) => {
  await openRecipients(page, server, [])
  await expect(getHeading(page, 'Who gets your reports?')).toBeVisible()
  await saveScreenshot(page, 'recipients-empty')

  await getButton(page, 'Add recipient').click()
  await expect(getHeading(page, 'New recipient')).toBeVisible()
  await saveScreenshot(page, 'recipient-new')

  await getButton(page, 'Save recipient').click()
  await expect(getField(page, 'Name')).toBeFocused()
  await saveScreenshot(page, 'recipient-incomplete')
})

test('list, edit and search', async ({ page, server }) => {
  await openRecipients(page, server, [PRIYA, TOM, ...OTHER_RECIPIENTS])
  await expect(page.getByText('Dan Whitlock')).toBeVisible()
  await saveScreenshot(page, 'recipients-list')

  await page.getByRole('searchbox').fill('Harbour')
  await saveScreenshot(page, 'recipients-no-results')

  await getButton(page, 'Clear search').click()
  await page.getByText('Helen Marsh').click()
  await getField(page, 'Email').fill('helen@example')
  await getField(page, 'Mobile number').fill('7700 9007')
  await getField(page, 'Mobile number').blur()
  await expect(page.getByText('This number is too short.')).toBeVisible()
  await saveScreenshot(page, 'recipient-invalid')

  await getButton(page, 'Delete recipient').click()
  await expect(getButton(page, 'Keep recipient')).toBeInViewport()
  await saveScreenshot(page, 'recipient-delete')
})

test('50 recipients with long names, offline', async ({ page, server }) => {
  await openRecipients(page, server, Array.from({ length: 50 }, (_, index) => ({
    name: `Alexandria Featherstonehaugh-Cholmondeley of the Northern Claims Department ${index}`,
    email: `alexandria.featherstonehaugh-cholmondeley.${index}@northern-claims.example.com`,
    isDefault: index === 0
  })))
  await expect(getHeading(page, 'Everyone else')).toBeVisible()
  await page.context().setOffline(true)
  await saveScreenshot(page, 'recipients-long-names')
})
