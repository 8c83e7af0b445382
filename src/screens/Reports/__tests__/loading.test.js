import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton, waitForPathname } from '../../../../test-support/interactions.js'
import { renderAppWithReports } from '../../../../test-support/renderReports.js'

const EMPTY_TITLE = 'No reports yet – tap record on Capture.'
const TWO_PAGES_OF_REPORTS = Array(31).fill({})

const renderReports = (options) => renderAppWithReports({ url: '/reports', ...options })

const dropRequests = ({ server }) => server.addFault('*', faults.dropRequest())

const pullToRefresh = () => act(() => screen.getByTestId('report-list').props.refreshControl.props.onRefresh())

async function renderFirstPage () {
  const app = await renderReports({ sent: TWO_PAGES_OF_REPORTS })
  await screen.findAllByText('Mill Lane')
  return app
}

test('the first load shows a skeleton', async () => {
  await renderReports({ arrange: ({ server }) => server.addFault('GET /reports', faults.holdRequest()) })

  expect(screen.getByRole('progressbar', { name: 'Loading reports' })).toBeOnTheScreen()
})

test('the empty state has no search field', async () => {
  await renderReports()

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen()
  expect(screen.queryByRole('searchbox')).toBeNull()
})

test('the empty state leads to Capture', async () => {
  await renderReports()

  await pressButton('Go to Capture')

  await waitForPathname('/')
})

test('a first load that fails can be tried again', async () => {
  const { server } = await renderReports({ sent: [{}], arrange: dropRequests })
  await screen.findByRole('button', { name: 'Try again' })
  server.clearFaults()

  await pressButton('Try again')

  expect(await screen.findByText('Mill Lane')).toBeOnTheScreen()
})

test('after a restart without the server, the saved list shows under the retry banner', async () => {
  const app = await renderReports({ sent: [{}] })
  await screen.findByText('Mill Lane')
  dropRequests(app)

  await app.restart({ url: '/reports' })

  expect(await screen.findByText('Showing saved reports.')).toBeOnTheScreen()
  expect(screen.getByText('Mill Lane')).toBeOnTheScreen()
})

test('Retry removes the retry banner once the server answers', async () => {
  const { server } = await renderReports({ unsent: [{ state: 'draft' }], arrange: dropRequests })
  await screen.findByText('Can’t reach the server')
  server.clearFaults()

  await pressButton('Retry')

  await waitFor(() => expect(screen.queryByText('Can’t reach the server')).toBeNull())
})

test('pulling the list down loads new reports', async () => {
  const { server, account } = await renderReports()
  await screen.findByText(EMPTY_TITLE)
  server.addReport(account.id, { jobName: 'Elm House' })

  await pullToRefresh()

  expect(await screen.findByText('Elm House')).toBeOnTheScreen()
})

test('a refresh that gets a server error shows the retry banner', async () => {
  const { server } = await renderReports({ sent: [{}] })
  await screen.findByText('Mill Lane')
  server.addFault('GET /reports', faults.respondWithError('service_unavailable'))

  await pullToRefresh()

  expect(await screen.findByText('Showing saved reports.')).toBeOnTheScreen()
})

test('renders only the first rows of a page', async () => {
  await renderFirstPage()

  expect(screen.getAllByText('Mill Lane').length).toBeLessThan(15)
})

test('reaching the end of the list loads the next page', async () => {
  await renderFirstPage()

  await fireEvent(screen.getByTestId('report-list'), 'endReached')

  await waitFor(() => expect(screen.getByTestId('report-list').props.data[0].data).toHaveLength(31))
})

test('says so when the next page fails to load', async () => {
  dropRequests(await renderFirstPage())

  await fireEvent(screen.getByTestId('report-list'), 'endReached')

  expect(await screen.findByText('Couldn’t load the rest of your reports.')).toBeOnTheScreen()
})
