import { formatPhoneNumber } from '@sitereel/contract'
import { StyleSheet, View } from 'react-native'
import { Avatar, Badge, Card, Icon, Text } from '../../../components/ui/index.js'
import { spacing } from '../../../theme/index.js'
import { ALERT_BADGE_BY_STATE } from '../../../utils/alerts.js'
import { getAlertErrorMessage } from '../alertErrors.js'

const AVATAR_SIZE = 36
const COLUMN_GAP = 10

function AlertRow ({ alert }) {
  const isEmail = alert.channel === 'email'
  return (
    <View accessible>
      <View style={styles.row}>
        <Icon name={isEmail ? 'mail-outline' : 'chatbox-outline'} color='textSecondary' style={styles.channelIcon} />
        <Text variant='subhead' style={styles.text}>{isEmail ? alert.address : formatPhoneNumber(alert.address)}</Text>
        <Badge {...ALERT_BADGE_BY_STATE[alert.state]} />
      </View>
      {alert.state === 'failed' && (
        <Text variant='caption' color='danger' style={styles.reason}>{getAlertErrorMessage(alert)}</Text>
      )}
    </View>
  )
}

export function RecipientDeliveryCard ({ name, alerts }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={AVATAR_SIZE} />
        <Text variant='bodyStrong' style={styles.text}>{name}</Text>
      </View>
      {alerts.map((alert) => <AlertRow key={alert.channel} alert={alert} />)}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  channelIcon: { width: AVATAR_SIZE, textAlign: 'center' },
  text: { flex: 1, minWidth: 0 },
  reason: { paddingLeft: AVATAR_SIZE + COLUMN_GAP, paddingTop: spacing.xs }
})
