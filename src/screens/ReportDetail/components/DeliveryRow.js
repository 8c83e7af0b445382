import { Badge, IconDisc, ListRow } from '../../../components/ui/index.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { ALERT_BADGE_BY_STATE, countAlerts } from '../../../utils/alerts.js'
import { formatCount } from '../../../utils/formatCount.js'

function getPlaceholder (report, isStale) {
  if (isStale) return 'Not available right now'
  return report.state === 'published' ? 'Checking…' : 'Alerts go out once the page is sealed'
}

function formatAlertSummary (alerts) {
  if (alerts.length === 0) return 'No one was alerted'
  return `${countAlerts(alerts, 'sent')} of ${formatCount(alerts.length, 'alert')} sent`
}

/** `isStale` says that the latest request for `report` failed. */
export function DeliveryRow ({ report, isStale, onPress }) {
  const isNarrowWindow = useIsNarrowWindow()
  const { alerts, state, firstViewedAt } = report
  const icon = !isNarrowWindow && <IconDisc icon='paper-plane' tone='neutral' />
  if (!alerts || state !== 'published') {
    return <ListRow title='Delivery' subtitle={getPlaceholder(report, isStale)} leading={icon} isFlush />
  }

  const failedCount = countAlerts(alerts, 'failed')
  const failureBadge = failedCount > 0 && <Badge {...ALERT_BADGE_BY_STATE.failed} label={`${failedCount} failed`} />
  const summary = formatAlertSummary(alerts)
  return (
    <ListRow
      title='Delivery'
      subtitle={firstViewedAt ? `${summary} · Viewed` : summary}
      leading={icon}
      badge={isNarrowWindow && failureBadge}
      trailing={!isNarrowWindow && failureBadge}
      isFlush
      hasChevron
      onPress={onPress}
    />
  )
}
