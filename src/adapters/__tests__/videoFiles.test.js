import { truncateSync } from 'node:fs'
import { Platform } from 'react-native'
import { File, Paths } from '../../../test-support/expo/fileSystem.js'
import { videoFiles } from '../videoFiles.js'

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
const CAMERA_PATH = 'Camera/video.mp4'

async function writeCameraFile (content) {
  const file = new File(Paths.cache, CAMERA_PATH)
  file.parentDirectory.create()
  await file.write(content)
  return file
}

test('listCameraFiles is empty before the camera creates its directory', async () => {
  expect(await videoFiles.listCameraFiles()).toEqual([])
})

test('listCameraFiles returns relative paths', async () => {
  await writeCameraFile('abc')

  expect(await videoFiles.listCameraFiles()).toEqual([CAMERA_PATH])
})

test('getSize is null for a missing file', async () => {
  expect(await videoFiles.getSize(CAMERA_PATH)).toBeNull()
})

test('readRange stops at the end of the file', async () => {
  await writeCameraFile('abcdef')

  const bytes = await videoFiles.readRange(CAMERA_PATH, 4, 10)

  expect(Buffer.from(bytes.buffer).toString()).toBe('ef')
})

test('moveFile moves a recording out of the cache, which the system may purge', async () => {
  await writeCameraFile('abc')

  await videoFiles.moveFile(CAMERA_PATH, 'videos/report.mp4')

  expect(new File(Paths.document, 'videos/report.mp4').size).toBe(3)
  expect(await videoFiles.listCameraFiles()).toEqual([])
})

test('deleteFile accepts a missing file', async () => {
  await expect(videoFiles.deleteFile(CAMERA_PATH)).resolves.toBeUndefined()
})

test('hashBytes returns two lowercase hex digits for each byte', async () => {
  expect(await videoFiles.hashBytes(Buffer.from('abc'))).toBe(ABC_SHA256)
})

test('hashFile returns the SHA-256 of the file', async () => {
  await writeCameraFile('abc')

  expect(await videoFiles.hashFile(CAMERA_PATH)).toBe(ABC_SHA256)
})

test('hashFile skips a file over 200 MB on iOS only', async () => {
  const file = await writeCameraFile('abc')
  truncateSync(file.path, 200_000_001)
  jest.spyOn(File.prototype, 'digest').mockResolvedValue(ABC_SHA256)

  expect(await videoFiles.hashFile(CAMERA_PATH)).toBe(Platform.OS === 'ios' ? null : ABC_SHA256)
})

test('createThumbnail waits until the player has its source', async () => {
  const file = await writeCameraFile('abc')

  expect(await videoFiles.createThumbnail(CAMERA_PATH)).toEqual({ uri: `${file.uri}#t=0` })
})
