import { ScrollView, StyleSheet, View } from 'react-native'
import { Avatar, Icon, PressableScale, Text } from '../../../components/ui/index.js'
import { radii, sizes, spacing, useStyles } from '../../../theme/index.js'
import { getShortNames } from '../../../utils/formatNames.js'

function RecipientChip ({ name, shortName, onPress }) {
  const styles = useStyles(createStyles)

  return (
    <PressableScale aria-label={`Remove ${name}`} onPress={onPress} style={styles.chip}>
      <Avatar name={name} size={36} variant='light' />
      <Text variant='bodyStrong' color='onMedia' numberOfLines={1} style={styles.name}>{shortName}</Text>
      <Icon name='close' size={17} color='onMediaMuted' />
    </PressableScale>
  )
}

export function RecipientChips ({ recipients, onAdd, onRemove }) {
  const styles = useStyles(createStyles)
  const shortNames = getShortNames(recipients)

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.chips}
      >
        {recipients.map(({ id, name }, index) => (
          <RecipientChip key={id} name={name} shortName={shortNames[index]} onPress={() => onRemove(id)} />
        ))}
      </ScrollView>
      <PressableScale aria-label='Add recipient' onPress={onAdd} style={[styles.chip, styles.addChip]}>
        <Icon name='add' size={22} color='onMedia' />
        <Text variant='bodyStrong' color='onMedia'>Add</Text>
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
  addChip: { gap: 2, paddingLeft: spacing.buttonGap, paddingRight: spacing.lg },
  name: { maxWidth: 140 }
})
