import { useLocalSearchParams } from 'expo-router'
import { ReportFallback } from '../../components/reports/ReportFallback.js'
import { Divider, EmptyState, Header, IconButton, Screen } from '../../components/ui/index.js'
import { useReport } from '../../hooks/useReport.js'
import { formatLongDate } from '../../utils/formatDates.js'
import { shareReportLink } from '../../utils/reportLinks.js'
import { ActionBar } from './components/ActionBar.js'
import { ReportPage } from './components/ReportPage.js'

// ActionBar extends its own background under the home indicator.
const CONTENT_STYLE = { paddingBottom: 0 }

function ExpiredReport ({ report }) {
  return (
    <Screen header={<Header title='Report' />}>
      <EmptyState
        icon='hourglass-outline'
        tone='neutral'
        title='This report has expired.'
        message={`Reports are kept for one year. This one was available until ${formatLongDate(report.expiresAt)}.`}
      />
    </Screen>
  )
}

export function ReportDetailScreen () {
  const query = useReport(useLocalSearchParams().id)
  const report = query.data
  if (!report) return <ReportFallback query={query} />
  if (report.state === 'expired') return <ExpiredReport report={report} />

  const shareButton = (
    <IconButton icon='share-outline' accessibilityLabel='Share' onPress={() => shareReportLink(report)} />
  )

  return (
    <Screen
      isScrollable={false}
      header={<Header title='Report' trailing={shareButton} />}
      headerColor='surface'
      contentStyle={CONTENT_STYLE}
    >
      <Divider />
      <ReportPage shareUrl={report.shareUrl} />
      <Divider />
      <ActionBar report={report} isStale={query.isError} />
    </Screen>
  )
}
