import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { BADGE_BY_STATUS } from '../../../components/reports/statusBadges.js'
import { Thumbnail } from '../../../components/reports/Thumbnail.js'
import { Badge, Icon, Text } from '../../../components/ui/index.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { spacing } from '../../../theme/index.js'
import { formatCount } from '../../../utils/formatCount.js'
import { ReportRow } from './ReportRow.js'

function Indicator ({ icon, label, isActive, style, ...textProps }) {
  const color = isActive ? 'text' : 'textSecondary'
  return (
    <View style={[styles.indicator, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant='caption' color={color} {...textProps}>{label}</Text>
    </View>
  )
}

function ViewIndicator ({ report }) {
  const hasIcon = !useIsNarrowWindow()
  if (report.firstViewedAt) return <Indicator icon={hasIcon && 'eye'} label='Viewed' isActive />
  return !report.isUndelivered && <Indicator icon={hasIcon && 'eye-off-outline'} label='Not viewed' />
}

function CommentIndicator ({ commentCount }) {
  return (
    <Indicator
      icon={commentCount > 0 ? 'chatbubble' : 'chatbubble-outline'}
      label={commentCount}
      aria-label={formatCount(commentCount, 'comment')}
      isActive={commentCount > 0}
      style={styles.comments}
    />
  )
}

export const SentRow = memo(function SentRow ({ item: report, isFirst, isLast }) {
  const isPublished = report.state === 'published'
  const thumbnail = report.state === 'expired'
    ? <Thumbnail icon='hourglass-outline' />
    : <Thumbnail source={report.posterUrl} durationS={report.durationS} />

  return (
    <ReportRow report={report} href={`/report/${report.id}`} thumbnail={thumbnail} isFirst={isFirst} isLast={isLast}>
      <Badge {...BADGE_BY_STATUS[isPublished && report.isUndelivered ? 'undelivered' : report.state]} />
      {isPublished && <ViewIndicator report={report} />}
      {isPublished && <CommentIndicator commentCount={report.commentCount} />}
    </ReportRow>
  )
})

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  comments: { marginLeft: 'auto' }
})
