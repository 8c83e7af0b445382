import { act, screen } from '@testing-library/react-native'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { fakeFileSystem } from '../../../../test-support/expo/fileSystem.js'
import { fakeNetwork } from '../../../../test-support/expo/network.js'
import { PRIYA } from '../../../../test-support/fixtures.js'
import { openTab } from '../../../../test-support/interactions.js'
import { recordReport, waitForPublication } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

async function recordOfflineReport () {
  const app = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('Priya')
  await act(() => fakeNetwork.setConnected(false))
  return { ...app, reportId: await recordReport({ jobName: 'Kiln Court' }) }
}

test('acceptance check 3: a 20-second High Quality report is published with its details', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA] })

  const reportId = await recordReport({ mode: 'hq', jobName: '14 Mill Lane', durationS: 20 })

  expect(await waitForPublication(server, reportId)).toMatchObject({
    mode: 'hq',
    jobName: '14 Mill Lane',
    recipientIds: [PRIYA.id],
    durationS: 20,
    timeZone: 'Europe/London',
    lat: 53.80412,
    lng: -1.55231,
    accuracyM: 5
  })
  expect(server.getVideo(reportId).equals(fakeCamera.recording.video)).toBe(true)
})

test('acceptance check 5: a report recorded offline is queued, then published when the network returns', async () => {
  const { server, reportId, navigate } = await recordOfflineReport()
  await screen.findByText('Saved – will send when connected')
  await navigate('/reports')
  expect(await screen.findByText('Queued')).toBeOnTheScreen()

  await act(() => fakeNetwork.setConnected(true))

  const { alerts } = await waitForPublication(server, reportId)
  expect(alerts).toMatchObject([{ recipientId: PRIYA.id, state: 'sent' }])
})

test('acceptance check 6: a queued report survives a restart and is sent', async () => {
  const { server, reportId, restart } = await recordOfflineReport()

  await restart()

  await openTab('Reports')
  expect(await screen.findByText('Queued')).toBeOnTheScreen()
  await act(() => fakeNetwork.setConnected(true))
  expect(await waitForPublication(server, reportId)).toMatchObject({ jobName: 'Kiln Court' })
})

test('a queued report is published unchanged after an app update moves the container', async () => {
  const { server, reportId, restart } = await recordOfflineReport()

  fakeFileSystem.moveContainer()
  await restart()
  await act(() => fakeNetwork.setConnected(true))

  await waitForPublication(server, reportId)
  expect(server.getVideo(reportId).equals(fakeCamera.recording.video)).toBe(true)
})

test('a cold start without a network opens Capture with the saved recipients and the offline notice', async () => {
  const { restart } = await renderSignedInApp({ recipients: [PRIYA] })
  await screen.findByText('Priya')
  await act(() => fakeNetwork.setConnected(false))

  await restart()

  expect(await screen.findByText('No signal. Record now and it sends later.')).toBeOnTheScreen()
  expect(screen.getByText('Priya')).toBeOnTheScreen()
})
