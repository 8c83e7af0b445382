import { getErrorMessage } from '../../utils/errorMessages.js'
import { Notice } from '../ui/index.js'

// The usual messages of these codes only say to try again, which the queue has done already.
const TITLE_BY_RETRIED_CODE = {
  network_error: 'The server didn’t respond',
  internal_error: getErrorMessage('internal_error').title,
  service_unavailable: getErrorMessage('service_unavailable').title,
  unknown_error: getErrorMessage('unknown_error').title
}

/** Says why the last attempt of `item` failed. `retryMessage` is the text for an error that the queue retries. */
export function FailureNotice ({ item, retryMessage }) {
  const retriedTitle = TITLE_BY_RETRIED_CODE[item.lastError]
  const text = retriedTitle ? { title: retriedTitle, message: retryMessage } : getErrorMessage(item.lastError)
  return <Notice tone={item.state === 'failed' ? 'danger' : 'warning'} icon='warning' {...text} />
}
