import { createHash, randomUUID } from 'node:crypto'
import { isProfileComplete } from '@sitereel/contract'
import sharp from 'sharp'
import { signInUser } from '../../server/src/auth/signIn.js'
import { createApi } from '../../src/api/index.js'
import { generateSceneVideo, getArtworkPath } from './sceneVideo.js'

export const TEST_LOGIN = 'maya@example.com'

const PROFILE = { name: 'Maya Okafor', email: TEST_LOGIN, phone: '+447700900142', companyName: 'Alder & Finch Roofing' }
const RECIPIENTS = [
  { name: 'Priya Shah', email: 'priya@example.com', isDefault: true },
  { name: 'Tom Reeve', email: 'tom@example.com', phone: '+447700900318', isDefault: true },
  { name: 'Site Office', email: 'office@example.com' }
]
const REPORTS = [
  { sceneName: 'warehouse', ageMinutes: 190, jobName: 'Unit 7 stock count', lat: 53.46782, lng: -2.31104, accuracyM: 65 },
  { sceneName: 'boiler', ageMinutes: 95, jobName: 'Kiln Court – boiler flue' },
  { sceneName: 'wall', ageMinutes: 20, jobName: 'Orchard Rd – wall crack', lat: 53.8126, lng: -1.57044, accuracyM: 8 }
]

async function sendReport (api, { sceneName, ageMinutes, ...metadata }) {
  const video = await generateSceneVideo(sceneName)
  const { id } = await api.reports.createReport({
    ...metadata,
    id: randomUUID(),
    mode: 'hq',
    recordedAt: new Date(Date.now() - ageMinutes * 60_000).toISOString(),
    timeZone: 'Europe/London',
    sizeBytes: video.length,
    sha256: createHash('sha256').update(video).digest('hex')
  })
  await api.reports.uploadFile(id, async ({ url, headers }) => {
    const response = await fetch(url, { method: 'PUT', headers, body: video })
    return { status: response.status, body: await response.text() }
  })
}

/** On the first start, gives the test login a profile, recipients and reports, all through the API. */
export async function seedTestAccount (dependencies) {
  const { token, user } = await signInUser(dependencies, TEST_LOGIN)
  if (isProfileComplete(user)) return

  const api = createApi({ baseUrl: `http://127.0.0.1:${dependencies.config.port}`, token })
  await api.account.updateProfile(PROFILE)
  await api.account.uploadLogo(new Uint8Array(await sharp(getArtworkPath('logo')).png().toBuffer()))
  const recipients = await Promise.all(RECIPIENTS.map((fields) => api.recipients.saveRecipient(randomUUID(), fields)))
  const recipientIds = recipients.filter(({ isDefault }) => isDefault).map(({ id }) => id)
  for (const report of REPORTS) await sendReport(api, { ...report, recipientIds })
}
