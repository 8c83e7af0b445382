import { fireEvent, screen } from '@testing-library/react-native'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderAppWithReports } from '../../../../test-support/renderReports.js'

async function renderReports () {
  const app = await renderAppWithReports({
    url: '/reports',
    unsent: [{ state: 'draft', jobName: 'Kiln Court' }, { state: 'draft', jobName: 'Mill Road' }],
    sent: [{ jobName: 'Mill Lane' }, { jobName: 'Elm House' }]
  })
  await screen.findByText('Elm House')
  return app
}

const typeSearch = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text)

const listJobNames = () => screen.queryAllByText(/^(Kiln|Mill|Elm) /).map(({ props }) => props.children)

test('filters unsent and sent reports, ignoring case and outer spaces', async () => {
  await renderReports()

  await typeSearch(' mill ')

  expect(listJobNames()).toEqual(['Mill Road', 'Mill Lane'])
})

test('finds a report that is not in the saved list', async () => {
  const { server, account } = await renderReports()
  server.addReport(account.id, { jobName: 'Harbour Wall' })

  await typeSearch('Harbour')

  expect(await screen.findByText('Harbour Wall')).toBeOnTheScreen()
})

test('searches the saved list when the server is unreachable', async () => {
  const { server } = await renderReports()
  server.addFault('*', faults.dropRequest())

  await typeSearch('elm')

  await screen.findByText('Showing saved reports.')
  expect(listJobNames()).toEqual(['Elm House'])
})

test('Clear search, offered when nothing matches, restores the list', async () => {
  await renderReports()
  await typeSearch('Harbour')
  await screen.findByText('Nothing for “Harbour”')

  await pressButton('Clear search')

  expect(listJobNames()).toHaveLength(4)
})
