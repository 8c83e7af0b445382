import { act, screen, waitFor } from '@testing-library/react-native'
import { renderAppWithReports, VIDEO_SIZE_BYTES } from '../../../../test-support/renderReports.js'
import { videoFiles } from '../../../adapters/videoFiles.js'
import * as reportListModule from '../components/ReportList.js'
import * as reportRowModule from '../components/ReportRow.js'

function stallUntilAborted (path, { signal }) {
  return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)))
}

test('a progress event renders neither the list nor a row again', async () => {
  const uploadSpy = jest.spyOn(videoFiles, 'uploadFile').mockImplementation(stallUntilAborted)
  const renderSpies = [jest.spyOn(reportListModule, 'ReportList'), jest.spyOn(reportRowModule, 'ReportRow')]
  const getRenderCounts = () => renderSpies.map((spy) => spy.mock.calls.length)
  await renderAppWithReports({ url: '/reports', unsent: [{}], sent: [{ jobName: 'Elm House' }] })
  await screen.findByText('Elm House')
  await waitFor(() => expect(uploadSpy).toHaveBeenCalled())
  const [, { onProgress }] = uploadSpy.mock.lastCall
  await act(() => onProgress(VIDEO_SIZE_BYTES * 0.25))
  const renderCounts = getRenderCounts()

  await act(() => onProgress(VIDEO_SIZE_BYTES * 0.75))

  expect(screen.getByText('Uploading 75%')).toBeOnTheScreen()
  expect(renderCounts).not.toContain(0)
  expect(getRenderCounts()).toEqual(renderCounts)
})
