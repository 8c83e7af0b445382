import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { fakeCamera } from '../../../../test-support/expo/camera.js'
import { PRIYA, TOM } from '../../../../test-support/fixtures.js'
import { fillField, pressButton } from '../../../../test-support/interactions.js'
import { recordReport, waitForPublication } from '../../../../test-support/recordReport.js'
import { renderSignedInApp } from '../../../../test-support/renderApp.js'

const returnToCapture = () => act(() => router.back())

async function submitRecipientForm (name, email) {
  await fillField('Name', name)
  await fillField('Email', email)
  await pressButton('Save recipient')
}

test('only default recipients are preselected', async () => {
  await renderSignedInApp({ recipients: [PRIYA, { ...TOM, isDefault: false }] })

  expect(await screen.findByText('Priya')).toBeOnTheScreen()
  expect(screen.queryByText('Tom')).toBeNull()
})

test('chips show full names when first names are equal', async () => {
  await renderSignedInApp({ recipients: [PRIYA, { ...TOM, name: 'Priya Patel' }] })

  expect(await screen.findByText('Priya Shah')).toBeOnTheScreen()
  expect(screen.getByText('Priya Patel')).toBeOnTheScreen()
})

test('the Add button shows the recipient count when the chips overflow', async () => {
  await renderSignedInApp({ recipients: [PRIYA, TOM] })
  const chipList = await screen.findByTestId('recipient-chips')

  await fireEvent(chipList, 'layout', { nativeEvent: { layout: { width: 100 } } })
  await fireEvent(chipList, 'contentSizeChange', 240)

  expect(screen.getByRole('button', { name: 'Add recipient' })).toHaveTextContent(/2$/)
})

test('a removed recipient does not receive the report', async () => {
  const { server } = await renderSignedInApp({ recipients: [PRIYA, TOM] })

  await pressButton('Remove Priya Shah')

  expect(await waitForPublication(server, await recordReport())).toMatchObject({ recipientIds: [TOM.id] })
})

test('Record without a recipient shows the callout instead of recording', async () => {
  await renderSignedInApp()

  await pressButton('Record')

  expect(await screen.findByText('Add a recipient first')).toBeOnTheScreen()
  expect(fakeCamera.recording).toBeNull()
})

test('the first recipient is added straight from Capture, and is selected', async () => {
  await renderSignedInApp()

  await pressButton('Add recipient')
  await submitRecipientForm('Dan Whitlock', 'dan@example.com')

  expect(await screen.findByRole('button', { name: 'Remove Dan Whitlock' })).toBeOnTheScreen()
})

test('a double tap on Add recipient opens one form, whose recipient is selected', async () => {
  await renderSignedInApp()
  const addButton = await screen.findByRole('button', { name: 'Add recipient' })

  await fireEvent.press(addButton)
  await fireEvent.press(addButton)
  await submitRecipientForm('Dan Whitlock', 'dan@example.com')

  expect(await screen.findByRole('button', { name: 'Remove Dan Whitlock' })).toBeOnTheScreen()
})

test('Stop clears the job name and restores the default recipients', async () => {
  await renderSignedInApp({ recipients: [PRIYA, TOM] })
  await pressButton('Remove Priya Shah')

  await recordReport({ jobName: 'Kiln Court' })

  await returnToCapture()
  expect(await screen.findByLabelText('Job name')).toHaveDisplayValue('')
  expect(screen.getByText('Priya')).toBeOnTheScreen()
})

test('a recent job name fills the field', async () => {
  await renderSignedInApp({ recipients: [PRIYA] })
  await recordReport({ jobName: '  Kiln Court ' })
  await returnToCapture()

  await pressButton('Recent job: Kiln Court')

  expect(screen.getByLabelText('Job name').props.value).toBe('Kiln Court')
})

test('the mode is remembered after a restart', async () => {
  const { restart } = await renderSignedInApp()
  await fireEvent.press(await screen.findByRole('radio', { name: 'High Quality', checked: false }))

  await restart()

  expect(await screen.findByRole('radio', { name: 'High Quality' })).toBeChecked()
})
