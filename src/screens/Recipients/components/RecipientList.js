import { useScrollToTop } from 'expo-router'
import { useRef } from 'react'
import { SectionList, StyleSheet } from 'react-native'
import { CardSegment, SectionLabel } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'
import { RecipientRow } from './RecipientRow.js'

function groupRecipients (recipients) {
  const defaultRecipients = recipients.filter(({ isDefault }) => isDefault)
  const otherRecipients = recipients.filter(({ isDefault }) => !isDefault)
  return [
    { title: 'Preselected on Capture', data: defaultRecipients },
    { title: defaultRecipients.length > 0 ? 'Everyone else' : 'Everyone', data: otherRecipients }
  ].filter(({ data }) => data.length > 0)
}

export function RecipientList ({ recipients, header, emptyContent }) {
  const listRef = useRef(null)
  useScrollToTop(listRef)

  return (
    <SectionList
      ref={listRef}
      sections={groupRecipients(recipients)}
      renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RecipientRow recipient={item} />
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
})
