import { ConfirmSheet } from './ConfirmSheet.js'

/** Takes the `discardSheetProps` of useDiscardGuard. */
export function DiscardChangesSheet (sheetProps) {
  return (
    <ConfirmSheet
      icon='create'
      title='Discard your changes?'
      message='They haven’t been saved yet.'
      confirmLabel='Discard changes'
      cancelLabel='Keep editing'
      {...sheetProps}
    />
  )
}
