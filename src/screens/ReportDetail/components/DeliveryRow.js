import { Badge, IconDisc, ListRow } from '../../../components/ui/index.js'
import { ALERT_BADGE_BY_STATE, countAlerts } from '../../../utils/alerts.js'
import { formatCount } from '../../../utils/formatCount.js'

function getPlaceholder (report, isStale) {
  if (isStale) return 'Not available right now'
  return report.state === 'published' ? 'Checking…' : 'Alerts go out once the page is sealed'
}

/** `isStale` says that the latest request for `report` failed. */
export function DeliveryRow ({ report, isStale, hasIcon, onPress }) {
  const { alerts, state, firstViewedAt } = report
  const rowProps = { title: 'Delivery', isFlush: true, leading: hasIcon && <IconDisc icon='paper-plane' tone='neutral' /> }
  if (!alerts || state !== 'published') return <ListRow {...rowProps} subtitle={getPlaceholder(report, isStale)} />

  const failedCount = countAlerts(alerts, 'failed')
  const summary = `${countAlerts(alerts, 'sent')} of ${formatCount(alerts.length, 'alert')} sent`
  return (
    <ListRow
      {...rowProps}
      subtitle={firstViewedAt ? `${summary} · Viewed` : summary}
      trailing={failedCount > 0 && <Badge {...ALERT_BADGE_BY_STATE.failed} label={`${failedCount} failed`} />}
      hasChevron
      onPress={onPress}
    />
  )
}
