import { screen } from '@testing-library/react-native'
import { fakeImageManipulator, ImageManipulator } from '../../../../test-support/expo/imageManipulator.js'
import { fakeImagePicker } from '../../../../test-support/expo/imagePicker.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const PNG_SIGNATURE = '89504e47'
const PNG_LOGO = { fileName: 'logo.png', mimeType: 'image/png', bytes: new Uint8Array(2048) }
const OVERSIZED_BYTES = new Uint8Array(4_823_450)

const openProfile = (profile) => renderSignedInApp({ url: '/profile', profile })

async function addLogo (image) {
  await fakeImagePicker.selectImage(image)
  await pressButton('Add logo')
  await screen.findByRole('button', { name: 'Remove logo' })
}

async function saveProfile () {
  await pressButton('Save profile')
  await screen.findByText('Profile saved')
}

test('Save uploads the picked logo', async () => {
  const { server, account } = await openProfile()
  await addLogo(PNG_LOGO)

  await saveProfile()

  expect(server.getUser(account.id).logoUrl).toEqual(expect.any(String))
})

test('a large HEIC photo is uploaded as a downscaled PNG', async () => {
  const { server } = await openProfile()
  await addLogo({ fileName: 'IMG_0042.jpeg', mimeType: 'image/heic', bytes: OVERSIZED_BYTES, width: 4032, height: 3024 })

  await saveProfile()

  expect(fakeImageManipulator.savedImages).toEqual([{ format: 'png', width: 427, height: 320 }])
  expect(server.listCalls('PUT /me/logo')[0].body.toString('hex', 0, 4)).toBe(PNG_SIGNATURE)
})

test('a PNG over 2 MB is refused with its size', async () => {
  await openProfile()
  await fakeImagePicker.selectImage({ ...PNG_LOGO, bytes: OVERSIZED_BYTES })

  await pressButton('Add logo')

  expect(await screen.findByText('That image is 4.6 MB. Choose one under 2 MB.')).toBeOnTheScreen()
})

test('a file that cannot be decoded is refused', async () => {
  await openProfile()
  await fakeImagePicker.selectImage(PNG_LOGO)
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue({ renderAsync: () => Promise.reject(new Error('decoding failed')) })

  await pressButton('Add logo')

  expect(await screen.findByText('That image can’t be used. Choose a PNG or JPG.')).toBeOnTheScreen()
})

test('cancelling the picker keeps the logo', async () => {
  const { server } = await openProfile()
  await addLogo(PNG_LOGO)
  fakeImagePicker.reset()

  await pressButton('Change logo')
  await saveProfile()

  expect(server.listCalls('PUT /me/logo')).toHaveLength(1)
})

test('Save deletes a removed logo', async () => {
  const { server, account } = await openProfile({ logoUrl: 'https://example.com/logo' })
  await pressButton('Remove logo')

  await saveProfile()

  expect(server.getUser(account.id).logoUrl).toBeNull()
})

test('a logo whose upload failed is sent by the next Save', async () => {
  const { server, account } = await openProfile()
  server.addFault('PUT /me/logo', faults.respondWithError('service_unavailable'), { times: 1 })
  await addLogo(PNG_LOGO)
  await pressButton('Save profile')
  await screen.findByText('The server had a problem')

  await saveProfile()

  expect(server.getUser(account.id).logoUrl).toEqual(expect.any(String))
})
