import { createAccount, getButton, getField, openApp, openTab, TOM } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'

const listRecipients = async ({ client }) => (await client.get('/recipients')).body.recipients

test('acceptance check 2: a new default recipient is preselected on Capture', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await openTab(page, 'Recipients')
  await getButton(page, 'Add recipient').click()

  await getField(page, 'Name').fill('Helen Marsh')
  await getField(page, 'Email').fill('helen@example.com')
  await page.getByRole('switch', { name: 'Default recipient' }).click()
  await getButton(page, 'Save recipient').click()
  await openTab(page, 'Capture')

  await expect(getButton(page, 'Remove Helen Marsh')).toBeVisible()
})

test('a contact is saved on the server in normalised form', async ({ page, server }) => {
  const account = await createAccount(server)
  await openApp(page, server, account)
  await openTab(page, 'Recipients')

  await getButton(page, 'Choose from contacts').click()
  await getButton(page, 'Helen Marsh').click()
  await getButton(page, 'Save recipient').click()

  await expect.poll(() => listRecipients(account)).toMatchObject([{ email: 'helen@example.com', phone: '+447700900764' }])
})

test('a double tap on Add recipient opens one form', async ({ page, server }) => {
  await openApp(page, server, await createAccount(server))
  await openTab(page, 'Recipients')

  await getButton(page, 'Add recipient').evaluate((button) => {
    button.click()
    button.click()
  })
  await getButton(page, 'Close').click()

  await expect(page.getByText('Who gets your reports?')).toBeVisible()
})

test('a recipient deleted offline is deleted on the server when the network returns', async ({ page, server }) => {
  const account = await createAccount(server, { recipients: [TOM] })
  await openApp(page, server, account)
  await openTab(page, 'Recipients')
  await page.getByRole('button', { name: TOM.email }).click()
  await page.context().setOffline(true)
  await getButton(page, 'Delete recipient').click()
  await getButton(page.getByRole('dialog'), 'Delete recipient').click()
  await expect(page.getByText('Who gets your reports?')).toBeVisible()

  await page.context().setOffline(false)

  await expect.poll(() => listRecipients(account)).toEqual([])
})
