import { getReportTitle } from '@sitereel/contract'
import { useEffect } from 'react'
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native'
import { ScreenFooter, Text } from '../../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../../theme/index.js'
import { PRESENTATION_BY_STATUS } from '../statuses.js'
import { StatusDisc } from './StatusDisc.js'
import { VideoBackdrop } from './VideoBackdrop.js'

/** `report` is a queue item or a report from the server. */
export function SendingLayout ({ status, report, thumbnail, footer, children }) {
  const styles = useStyles(createStyles)
  const { title, playHaptic } = PRESENTATION_BY_STATUS[status]

  useEffect(() => {
    playHaptic?.()
    AccessibilityInfo.announceForAccessibility(title)
  }, [title, playHaptic])

  return (
    <View style={styles.screen}>
      <View style={styles.body}>
        <VideoBackdrop source={thumbnail} durationS={report.durationS} />
        <View style={styles.sheet}>
          <StatusDisc status={status} />
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.heading}>
              <Text role='heading' variant='title1' align='center' style={styles.title}>{title}</Text>
              <Text color='textSecondary' align='center' numberOfLines={2}>{getReportTitle(report)}</Text>
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  title: { maxWidth: 290 }
})
