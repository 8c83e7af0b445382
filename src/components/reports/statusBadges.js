export const BADGE_BY_STATUS = {
  draft: { tone: 'neutral', icon: 'pause-circle', label: 'Draft' },
  queued: { tone: 'warning', icon: 'time', label: 'Queued' },
  processing: { tone: 'info', icon: 'sync-circle', label: 'Processing' },
  failed: { tone: 'danger', icon: 'alert-circle', label: 'Failed' },
  published: { tone: 'success', icon: 'checkmark-circle', label: 'Sent' },
  undelivered: { tone: 'danger', icon: 'alert-circle', label: 'Not delivered' },
  expired: { tone: 'neutral', icon: 'hourglass', label: 'Expired' }
}
