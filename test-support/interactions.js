import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'

/** Waits until the button called `name` is enabled, then presses it. */
export async function pressButton (name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

/** Presses a button of the open sheet, when the screen under it has one with the same `name`. */
export async function pressSheetButton (name) {
  const backdrop = await screen.findByTestId('sheet-backdrop', { includeHiddenElements: true })
  await fireEvent.press(within(backdrop.parent).getByRole('button', { name }))
}

export async function openTab (name) {
  await fireEvent.press(await screen.findByRole('tab', { name }))
}

export function waitForPathname (pathname) {
  return waitFor(() => expect(screen).toHavePathname(pathname))
}

/** Replaces the text of the field called `label`, as a paste does. */
export async function fillField (label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}
