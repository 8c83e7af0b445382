import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { LoadFailure } from '../../components/reports/LoadFailure.js'
import { RetryBanner } from '../../components/RetryBanner/index.js'
import { Button, EmptyState, NoSearchResults, Screen, ScreenTitle, SearchField } from '../../components/ui/index.js'
import { spacing } from '../../theme/index.js'
import { ReportList } from './components/ReportList.js'
import { ReportListSkeleton } from './components/ReportListSkeleton.js'
import { useReportList } from './useReportList.js'

function EmptyContent ({ query, search, onClearSearch }) {
  if (query.isPending) return <ReportListSkeleton />
  if (search.trim() !== '') {
    const message = 'Check the spelling, or try part of the job name.'
    return <NoSearchResults query={search} message={message} onClear={onClearSearch} />
  }
  if (query.isLoadingError) return <LoadFailure query={query} />

  return (
    <EmptyState
      icon='film-outline'
      title='No reports yet – tap record on Capture.'
      message='Everything you send is kept here for a year, with its comments.'
    >
      <Button label='Go to Capture' icon='videocam' onPress={() => router.navigate('/')} />
    </EmptyState>
  )
}

export function ReportsScreen () {
  const [search, setSearch] = useState('')
  const { query, unsentItems, sentReports } = useReportList(search.trim())
  const hasRows = unsentItems.length + sentReports.length > 0
  const isSearchVisible = hasRows || search !== '' || query.isPending
  const isLoadFailureVisible = query.isLoadingError && !isSearchVisible
  const listHeader = (
    <View style={styles.listHeader}>
      {!isLoadFailureVisible && <RetryBanner message='Showing saved reports.' error={query.error} />}
      {isSearchVisible && <SearchField value={search} onChangeText={setSearch} placeholder='Search by job name' />}
    </View>
  )

  return (
    <Screen isTab isScrollable={false} header={<ScreenTitle title='Reports' />}>
      <ReportList
        header={listHeader}
        query={query}
        unsentItems={unsentItems}
        sentReports={sentReports}
        emptyContent={<EmptyContent query={query} search={search} onClearSearch={() => setSearch('')} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.buttonGap }
})
