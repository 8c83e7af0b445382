import { StyleSheet, View } from 'react-native'
import { Icon, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'
import { formatShareUrl } from '../../../utils/reportLinks.js'

export function ShareLinkRow ({ shareUrl, caption, trailing }) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.link}>
        <Icon name='link' color='textSecondary' />
        <View style={styles.text}>
          <Text variant='bodyStrong' numberOfLines={1} ellipsizeMode='middle'>
            {shareUrl ? formatShareUrl(shareUrl) : 'Getting your link…'}
          </Text>
          <Text variant='subhead' color='textSecondary'>{caption}</Text>
        </View>
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: spacing.md },
  link: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  text: { flex: 1, gap: 2 }
})
