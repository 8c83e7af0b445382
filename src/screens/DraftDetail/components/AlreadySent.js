import { router } from 'expo-router'
import { ReportFallback } from '../../../components/reports/ReportFallback.js'
import { Button, EmptyState, Header, Screen } from '../../../components/ui/index.js'
import { useReport } from '../../../hooks/useReport.js'

export function AlreadySent ({ reportId }) {
  const query = useReport(reportId)
  if (!query.data) return <ReportFallback query={query} />

  return (
    <Screen header={<Header title='Report' />}>
      <EmptyState
        icon='checkmark-circle'
        tone='success'
        title='Already sent'
        message='This report has reached the server, so it can’t be changed or deleted.'
      >
        <Button label='View report' onPress={() => router.replace(`/report/${reportId}`)} />
      </EmptyState>
    </Screen>
  )
}
