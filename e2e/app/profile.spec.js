import sharp from 'sharp'
import { createAccount, getButton, getField, getHeading, MAYA, openApp, openTab } from '../support/app.js'
import { expect, test } from '../support/fixtures.js'
import { OVERSIZED_IMAGE, pickLogo } from '../support/logo.js'

const openProfileForm = (page) => page.getByRole('button', { name: MAYA.name }).click()

/** Resolves to `saveProfile`, which saves the form and resolves to the user as the server then has it. */
async function editProfile (page, server) {
  const account = await createAccount(server)
  await openApp(page, server, account)
  await openTab(page, 'Account')
  await openProfileForm(page)

  return async function saveProfile () {
    await getButton(page, 'Save profile').click()
    await expect(getHeading(page, 'Account')).toBeVisible()
    return (await account.client.get('/me')).body
  }
}

test('a picked logo is served by the server', async ({ page, request, server }) => {
  const saveProfile = await editProfile(page, server)
  await pickLogo(page)
  await expect(getButton(page, 'Remove logo')).toBeVisible()

  const { logoUrl } = await saveProfile()

  const response = await request.get(logoUrl)
  expect(await sharp(await response.body()).metadata()).toMatchObject({ format: 'png', height: 320 })
})

test('a saved logo can be removed', async ({ page, server }) => {
  const saveProfile = await editProfile(page, server)
  await pickLogo(page)
  await expect(getButton(page, 'Remove logo')).toBeVisible()
  await saveProfile()
  await openProfileForm(page)

  await getButton(page, 'Remove logo').click()

  expect(await saveProfile()).toMatchObject({ logoUrl: null })
})

test('a logo over 2 MB is refused with its size', async ({ page, server }) => {
  await editProfile(page, server)

  await pickLogo(page, OVERSIZED_IMAGE)

  await expect(page.getByText('That image is 4.6 MB. Choose one under 2 MB.')).toBeVisible()
})

test('a number typed for the picked country is stored in E.164 form', async ({ page, server }) => {
  const saveProfile = await editProfile(page, server)

  await getButton(page, 'Country code: United Kingdom +44').click()
  await page.getByRole('searchbox').fill('spain')
  await page.getByRole('radio', { name: 'Spain +34' }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getField(page, 'Phone').fill('612 34 56 78')

  expect(await saveProfile()).toMatchObject({ phone: '+34612345678' })
})

test('a swipe down closes the country picker', async ({ page, server }) => {
  await editProfile(page, server)
  await getButton(page, 'Country code: United Kingdom +44').click()

  await getHeading(page, 'Country code').hover()
  await page.mouse.down()
  await page.mouse.move(160, 500, { steps: 10 })
  await page.mouse.up()

  await expect(page.getByRole('dialog')).toBeHidden()
})

test('leaving with unsaved text asks before discarding it', async ({ page, server }) => {
  await editProfile(page, server)
  await getField(page, 'Your name').fill('Maya Reeve')

  await getButton(page, 'Back').click()
  await getButton(page, 'Discard changes').click()

  await expect(page.getByRole('button', { name: MAYA.name })).toBeVisible()
})
