import { Notice } from '../ui/index.js'

export function NoAlertsNotice () {
  return (
    <Notice
      tone='warning'
      icon='notifications-off'
      title='No one was alerted'
      message='Its recipients were deleted before it was sent. You can still share the link.'
    />
  )
}
