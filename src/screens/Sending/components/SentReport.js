import { Redirect } from 'expo-router'
import { NoAlertsNotice } from '../../../components/reports/NoAlertsNotice.js'
import { ReportFallback } from '../../../components/reports/ReportFallback.js'
import { Button, ButtonRow, Card } from '../../../components/ui/index.js'
import { useReport } from '../../../hooks/useReport.js'
import { formatLongDate } from '../../../utils/formatDates.js'
import { navigateBack } from '../../../utils/navigateBack.js'
import { copyReportLink, shareReportLink } from '../../../utils/reportLinks.js'
import { AlertsCard } from './AlertsCard.js'
import { SendingLayout } from './SendingLayout.js'
import { ShareLinkRow } from './ShareLinkRow.js'

export function SentReport ({ reportId, thumbnail }) {
  const query = useReport(reportId)
  const report = query.data
  if (!report) return <ReportFallback query={query} />
  if (report.state !== 'published') return <Redirect href={`/report/${reportId}`} />

  const caption = `Sealed and available until ${formatLongDate(report.expiresAt)}`
  const footer = (
    <>
      <ButtonRow>
        <Button label='Copy link' icon='copy-outline' variant='outline' onPress={() => copyReportLink(report)} />
        <Button label='Share' icon='share-outline' onPress={() => shareReportLink(report)} />
      </ButtonRow>
      <Button label='Done' variant='secondary' onPress={navigateBack} />
    </>
  )

  return (
    <SendingLayout status='published' report={report} thumbnail={thumbnail ?? report.posterUrl} footer={footer}>
      <Card>
        <ShareLinkRow shareUrl={report.shareUrl} caption={caption} />
      </Card>
      {report.alerts?.length > 0 && <AlertsCard report={report} />}
      {report.alerts?.length === 0 && <NoAlertsNotice />}
    </SendingLayout>
  )
}
