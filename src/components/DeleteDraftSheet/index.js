import { ConfirmSheet } from '../ui/index.js'

export function DeleteDraftSheet ({ hasVideo, ...sheetProps }) {
  return (
    <ConfirmSheet
      icon='trash'
      title='Delete this draft?'
      message={hasVideo ? 'It hasn’t been sent, and this phone has the only copy of the video.' : 'It hasn’t been sent.'}
      confirmLabel='Delete draft'
      cancelLabel='Keep draft'
      {...sheetProps}
    />
  )
}
