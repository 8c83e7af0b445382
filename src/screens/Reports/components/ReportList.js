import { useMutation } from '@tanstack/react-query'
import { useScrollToTop } from 'expo-router'
import { useRef } from 'react'
import { RefreshControl, SectionList, StyleSheet } from 'react-native'
import { SectionLabel } from '../../../components/ui/index.js'
import { useSession } from '../../../hooks/useSession.js'
import { spacing, useTheme } from '../../../theme/index.js'
import { PagingFooter } from './PagingFooter.js'
import { SentRow } from './SentRow.js'
import { UnsentRow } from './UnsentRow.js'

const getRowKey = (item) => item.reportId ?? item.id

const renderSectionHeader = ({ section }) => <SectionLabel>{section.title}</SectionLabel>

function renderRow ({ item, index, section: { Row, data } }) {
  return <Row item={item} isFirst={index === 0} isLast={index === data.length - 1} />
}

export function ReportList ({ query, unsentItems, sentReports, header, emptyContent }) {
  const { colors } = useTheme()
  const listRef = useRef(null)
  useScrollToTop(listRef)
  const { mutate: refresh, isPending: isRefreshing } = useMutation({ mutationFn: useSession().syncSession })
  const sections = [
    { key: 'unsent', title: `Not sent yet · ${unsentItems.length}`, data: unsentItems, Row: UnsentRow },
    { key: 'sent', title: 'Sent', data: sentReports, Row: SentRow }
  ].filter(({ data }) => data.length > 0)
  const hasRows = sections.length > 0
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError

  return (
    <SectionList
      ref={listRef}
      testID='report-list'
      sections={sections}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      ListFooterComponent={hasRows ? <PagingFooter query={query} /> : null}
      onEndReached={canLoadNextPage ? () => query.fetchNextPage() : null}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={() => refresh()} tintColor={colors.textSecondary} />
      }
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
})
