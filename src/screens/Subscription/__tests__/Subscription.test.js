import { screen } from '@testing-library/react-native'
import { addDays } from 'date-fns'
import { createFakeBilling } from '../../../../dev/billing/fakeBilling.js'
import { faults } from '../../../../test-support/fakeServer/index.js'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const getTimestampInDays = (dayCount) => addDays(new Date(), dayCount).toISOString()

function renderSubscription ({ entitlement = {}, billing = createFakeBilling() } = {}) {
  const arrange = ({ server, account }) => server.updateUser(account.id, { entitlement })
  return renderSignedInApp({ url: '/subscription', billing, arrange })
}

test.each([
  ['12 days left', { state: 'trial', trialEndsAt: getTimestampInDays(12) }],
  ['Your trial has ended', { state: 'expired', trialEndsAt: getTimestampInDays(-1) }],
  ['You’re all set', { state: 'active', renewsAt: getTimestampInDays(20) }],
  ['Your plan has ended', { state: 'expired', trialEndsAt: getTimestampInDays(-40), renewsAt: getTimestampInDays(-1) }]
])('the heading for its entitlement is "%s"', async (name, entitlement) => {
  await renderSubscription({ entitlement })

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen()
})

test('the price comes from the store', async () => {
  const getPlan = async () => ({ name: 'Monthly', priceText: '11,99 €' })

  await renderSubscription({ billing: { ...createFakeBilling(), getPlan } })

  expect(await screen.findByText('11,99 €')).toBeOnTheScreen()
})

test('without a store, the screen says so and Subscribe is disabled', async () => {
  await renderSubscription({ billing: null })

  expect(await screen.findByText('The store is unavailable')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled()
})

test('Retry loads the price after the store failed', async () => {
  const billing = createFakeBilling()
  jest.spyOn(billing, 'getPlan').mockRejectedValueOnce(new Error('store timeout'))
  await renderSubscription({ billing })

  await pressButton('Retry')

  expect(await screen.findByText('£9.99')).toBeOnTheScreen()
})

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['failed', 'The purchase didn’t go through']
])('a %s purchase is reported', async (outcome, message) => {
  const billing = createFakeBilling()
  billing.setPurchaseOutcome(outcome)
  await renderSubscription({ billing })

  await pressButton('Subscribe')

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

test('a refused receipt leaves the trial as it was', async () => {
  const { server } = await renderSubscription()
  server.addFault('POST /me/entitlement', faults.respondWithError('invalid_receipt'))

  await pressButton('Subscribe')

  expect(await screen.findByText('We couldn’t confirm that purchase')).toBeOnTheScreen()
  expect(screen.getByText('Free trial')).toBeOnTheScreen()
})

test('Restore activates a purchase whose receipt did not reach the server', async () => {
  const { server } = await renderSubscription()
  server.addFault('POST /me/entitlement', faults.dropRequest(), { times: 1 })
  await pressButton('Subscribe')
  await screen.findByText('We couldn’t confirm your purchase yet')

  await pressButton('Restore')

  expect(await screen.findByText('You’re all set')).toBeOnTheScreen()
})

test('Restore without a purchase says that there is none', async () => {
  await renderSubscription()

  await pressButton('Restore')

  expect(await screen.findByText('No subscription to restore')).toBeOnTheScreen()
})

test('Manage opens the store', async () => {
  const onManage = jest.fn()
  await renderSubscription({ billing: createFakeBilling({ onManage }) })

  await pressButton('Manage')

  expect(onManage).toHaveBeenCalledTimes(1)
})
