export const ALERT_BADGE_BY_STATE = {
  pending: { tone: 'info', icon: 'time', label: 'Sending' },
  sent: { tone: 'success', icon: 'checkmark-circle', label: 'Sent' },
  failed: { tone: 'danger', icon: 'alert-circle', label: 'Failed' }
}

export function countAlerts (alerts, state) {
  return alerts.filter((alert) => alert.state === state).length
}

function compareGroups (first, second) {
  const failureDifference = countAlerts(second.alerts, 'failed') - countAlerts(first.alerts, 'failed')
  return failureDifference || first.name.localeCompare(second.name)
}

/** Returns `{ recipientId, name, alerts }` for each recipient: those with a failed alert first, then by name. */
export function groupAlertsByRecipient (alerts) {
  const namesByRecipientId = new Map(alerts.map(({ recipientId, recipientName }) => [recipientId, recipientName]))
  const sortedAlerts = [...alerts].sort((first, second) => first.channel.localeCompare(second.channel))
  return [...namesByRecipientId]
    .map(([recipientId, name]) => ({
      recipientId,
      name,
      alerts: sortedAlerts.filter((alert) => alert.recipientId === recipientId)
    }))
    .sort(compareGroups)
}
