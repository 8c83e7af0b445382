import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderComponent } from '../../../../test-support/renderComponent.js'
import { showErrorToast, showSuccessToast } from '../../../utils/toast.js'

test('an error toast is announced with its reason', async () => {
  await renderComponent(null)

  await act(() => showErrorToast({ code: 'network_error' }))

  expect(AccessibilityInfo.announceForAccessibility)
    .toHaveBeenCalledWith('Can’t reach the server. Check your connection and try again.')
})

test('a new toast replaces the visible one', async () => {
  await renderComponent(null)
  await act(() => showSuccessToast('Link copied'))

  await act(() => showSuccessToast('Profile saved'))

  expect(screen.getByText('Profile saved')).toBeOnTheScreen()
  expect(screen.queryByText('Link copied')).not.toBeOnTheScreen()
})

test('a press hides the toast', async () => {
  await renderComponent(null)
  await act(() => showSuccessToast('Link copied'))

  await fireEvent.press(screen.getByText('Link copied'))

  expect(screen.queryByText('Link copied')).not.toBeOnTheScreen()
})
