import { StyleSheet, View } from 'react-native'
import { Button, Spinner, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'

export function PagingFooter ({ query }) {
  if (query.isPending || query.isFetchingNextPage) return <Spinner style={styles.footer} />

  const hasUnloadedReports = query.isLoadingError || (query.isError && query.hasNextPage)
  return hasUnloadedReports && (
    <View style={styles.footer}>
      <Text variant='subhead' color='textSecondary' align='center'>Couldn’t load the rest of your reports.</Text>
      <Button
        label='Try again'
        variant='plain'
        isCompact
        onPress={() => query.hasNextPage ? query.fetchNextPage() : query.refetch()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.lg }
})
