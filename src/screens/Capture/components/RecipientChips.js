import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Avatar, Icon, PressableScale, Text } from '../../../components/ui/index.js'
import { radii, sizes, spacing, useStyles } from '../../../theme/index.js'
import { getShortNames } from '../../../utils/formatNames.js'
import { useIsCompact } from '../hooks/useIsCompact.js'

function RecipientChip ({ name, shortName, onPress }) {
  const styles = useStyles(createStyles)
  const isCompact = useIsCompact()

  return (
    <PressableScale aria-label={`Remove ${name}`} onPress={onPress} style={[styles.chip, isCompact && styles.compactChip]}>
      {!isCompact && <Avatar name={name} size={36} variant='light' />}
      <Text variant='bodyStrong' color='onMedia' numberOfLines={1} style={styles.name}>{shortName}</Text>
      <Icon name='close' size={17} color='onMediaMuted' />
    </PressableScale>
  )
}

export function RecipientChips ({ recipients, onAdd, onRemove }) {
  const styles = useStyles(createStyles)
  const [visibleWidth, setVisibleWidth] = useState(Infinity)
  const [contentWidth, setContentWidth] = useState(0)
  const shortNames = getShortNames(recipients)
  // The count reveals recipients whose chips are scrolled out of view.
  const hasOverflow = Math.floor(contentWidth) > Math.ceil(visibleWidth)

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        testID='recipient-chips'
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        style={styles.list}
        contentContainerStyle={styles.chips}
      >
        {recipients.map(({ id, name }, index) => (
          <RecipientChip key={id} name={name} shortName={shortNames[index]} onPress={() => onRemove(id)} />
        ))}
      </ScrollView>
      <PressableScale aria-label='Add recipient' onPress={onAdd} style={[styles.chip, styles.addChip]}>
        <Icon name={hasOverflow ? 'person-add' : 'add'} size={20} color='onMedia' />
        <Text variant='bodyStrong' color='onMedia'>{hasOverflow ? recipients.length : 'Add'}</Text>
      </PressableScale>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm, maxWidth: '100%' },
  list: { flexGrow: 0, flexShrink: 1, borderRadius: radii.full },
  chips: { gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.labelGap,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.labelGap,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  compactChip: { paddingLeft: spacing.lg },
  // With a fixed width, the label cannot change whether the chips overflow.
  addChip: { justifyContent: 'center', gap: spacing.xs, width: 84 },
  name: { maxWidth: 140 }
})
