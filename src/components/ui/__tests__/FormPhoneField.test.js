import { zodResolver } from '@hookform/resolvers/zod'
import { allowBlank, phoneSchema } from '@sitereel/contract'
import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { fakeLocalization } from '../../../../test-support/expo/localization.js'
import { fillField, pressButton } from '../../../../test-support/interactions.js'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { Button, FormPhoneField, Text } from '../index.js'

const resolver = zodResolver(z.object({ phone: allowBlank(phoneSchema) }))

function PhoneForm ({ initialPhone = '' }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { phone: initialPhone } })
  const [savedValues, setSavedValues] = useState(null)

  return (
    <>
      <FormPhoneField control={control} name='phone' label='Phone' />
      <Button label='Save' onPress={handleSubmit((values) => setSavedValues(values))} />
      {savedValues && <Text>Saved {String(savedValues.phone)}</Text>}
    </>
  )
}

test.each([
  ['07400 123456', '+447400123456'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['0044 7400 123456', '+447400123456'],
  ['+34 612 34 56 78', '+34612345678'],
  ['\u202a+44\u00a07400\u2011123456\u202c', '+447400123456'],
  ['tel:+1-202-555-0142', '+12025550142'],
  [' ', null]
])('in region GB, pasted %j is saved as %s', async (text, expectedPhone) => {
  await renderComponent(<PhoneForm />)

  await fillField('Phone', text)
  await pressButton('Save')

  expect(await screen.findByText(`Saved ${expectedPhone}`)).toBeOnTheScreen()
})

test.each(['+91', '7700 9007'])('incomplete number %s shows a validation error', async (text) => {
  await renderComponent(<PhoneForm />)

  await fillField('Phone', text)
  await pressButton('Save')

  expect(await screen.findByText('This number is too short.')).toBeOnTheScreen()
})

test.each(['07400 12345O', '074O0 123456'])('%s, with a letter for a zero, shows a validation error', async (text) => {
  await renderComponent(<PhoneForm />)

  await userEvent.type(screen.getByLabelText('Phone'), text)
  await pressButton('Save')

  expect(await screen.findByRole('alert')).toBeOnTheScreen()
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue(text)
})

test('a typed calling code moves to the country button on blur', async () => {
  await renderComponent(<PhoneForm />)

  await userEvent.type(screen.getByLabelText('Phone'), '+34612345678')

  expect(screen.getByRole('button', { name: 'Country code: Spain +34' })).toBeOnTheScreen()
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('612 34 56 78')
})

test.each(['+390236618300', '+78005553535', '+5491123456789', '+80012345678'])(
  'stored number %s is saved unchanged',
  async (phone) => {
    await renderComponent(<PhoneForm initialPhone={phone} />)

    await pressButton('Save')

    expect(await screen.findByText(`Saved ${phone}`)).toBeOnTheScreen()
  }
)

test('a national number that the form sets is saved in E.164 form', async () => {
  await renderComponent(<PhoneForm initialPhone='07400 123456' />)

  await pressButton('Save')

  expect(await screen.findByText('Saved +447400123456')).toBeOnTheScreen()
})

test('the picked country applies to the typed number', async () => {
  await renderComponent(<PhoneForm />)
  await fillField('Phone', '085 012 3456')

  await pressButton('Country code: United Kingdom +44')
  await fillField('Search country or code', 'irel')
  await fireEvent.press(screen.getByRole('radio', { name: 'Ireland +353' }))
  await pressButton('Save')

  expect(await screen.findByText('Saved +353850123456')).toBeOnTheScreen()
})

test.each(['+34', 'espana', ' SPAIN '])('the country search %j finds Spain', async (query) => {
  await renderComponent(<PhoneForm />)
  await pressButton('Country code: United Kingdom +44')

  await fillField('Search country or code', query)

  expect(screen.getByRole('radio', { name: 'Spain +34' })).toBeOnTheScreen()
})

test('a phone without a region starts with the United States', async () => {
  fakeLocalization.regionCode = null

  await renderComponent(<PhoneForm />)

  expect(screen.getByRole('button', { name: 'Country code: United States +1' })).toBeOnTheScreen()
})
