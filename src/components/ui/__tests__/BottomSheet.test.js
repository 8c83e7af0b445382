import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { useState } from 'react'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { pressButton } from '../../../../test-support/interactions.js'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { durations } from '../../../theme/index.js'
import { showSuccessToast } from '../../../utils/toast.js'
import { BottomSheet, Button } from '../index.js'
import { NATIVE_DISMISSAL_MS } from '../sheet/useSheetPresentation.js'

function TwoSheets () {
  const [openTitle, setOpenTitle] = useState('First')

  return ['First', 'Second'].map((title) => (
    <BottomSheet key={title} title={title} isOpen={title === openTitle} onClose={() => setOpenTitle(null)}>
      <Button label='Next' onPress={() => setOpenTitle('Second')} />
    </BottomSheet>
  ))
}

const getSheetTitles = () => screen.queryAllByRole('heading').map((heading) => heading.props.children)
const waitForSheetTitles = (titles) => waitFor(() => expect(getSheetTitles()).toEqual(titles))

test('the Close button closes the sheet', async () => {
  await renderComponent(<TwoSheets />)

  await pressButton('Close')

  await waitForSheetTitles([])
})

test('a press on the backdrop closes the sheet', async () => {
  await renderComponent(<TwoSheets />)

  await fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }))

  await waitForSheetTitles([])
})

test('system back closes the sheet', async () => {
  await renderComponent(<TwoSheets />)

  await fireEvent(screen.getByLabelText('First'), 'requestClose')

  await waitForSheetTitles([])
})

test('a swipe down closes the sheet', async () => {
  await renderComponent(<TwoSheets />)

  await act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 20 }, { translationY: 160 }]))

  await waitForSheetTitles([])
})

describe('when one sheet replaces another', () => {
  beforeEach(async () => {
    await renderComponent(<TwoSheets />)
    jest.useFakeTimers()
    await fireEvent.press(screen.getByRole('button', { name: 'Next' }))
  })

  afterEach(() => jest.useRealTimers())

  test('only the first is presented during its exit animation', () => {
    expect(getSheetTitles()).toEqual(['First'])
  })

  test('neither is presented during the native dismissal of the first', async () => {
    await act(() => jest.advanceTimersByTime(durations.exit))

    expect(getSheetTitles()).toEqual([])
  })

  test('the second is presented after that dismissal', async () => {
    await act(() => jest.advanceTimersByTime(durations.exit))
    await act(() => jest.advanceTimersByTime(NATIVE_DISMISSAL_MS))

    expect(getSheetTitles()).toEqual(['Second'])
  })
})

test('a toast shows inside the modal of an open sheet', async () => {
  await renderComponent(<TwoSheets />)

  await act(() => showSuccessToast('Link copied'))

  expect(within(screen.getByLabelText('First')).getByText('Link copied')).toBeOnTheScreen()
})

test('a toast stays after its sheet closes', async () => {
  await renderComponent(<TwoSheets />)
  await act(() => showSuccessToast('Link copied'))

  await pressButton('Close')
  await waitForSheetTitles([])

  expect(await screen.findByText('Link copied')).toBeOnTheScreen()
})
