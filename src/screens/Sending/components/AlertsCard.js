import { StyleSheet, View } from 'react-native'
import { Avatar, Badge, Button, Card, ListRow } from '../../../components/ui/index.js'
import { useResendAlerts } from '../../../hooks/useResendAlerts.js'
import { spacing } from '../../../theme/index.js'
import { ALERT_BADGE_BY_STATE, countAlerts, groupAlertsByRecipient } from '../../../utils/alerts.js'

const LABELS_BY_CHANNEL = {
  email: { pending: 'Sending email', sent: 'Email sent', failed: 'Email failed' },
  sms: { pending: 'Sending text', sent: 'Text sent', failed: 'Text failed' }
}

export function AlertsCard ({ report }) {
  const { mutate: resendAlerts, isPending } = useResendAlerts(report.id)

  return (
    <Card hasDividers>
      {groupAlertsByRecipient(report.alerts).map(({ recipientId, name, alerts }) => (
        <ListRow key={recipientId} title={name} leading={<Avatar name={name} />}>
          <View style={styles.badges}>
            {alerts.map(({ channel, state }) => (
              <Badge key={channel} {...ALERT_BADGE_BY_STATE[state]} label={LABELS_BY_CHANNEL[channel][state]} />
            ))}
          </View>
        </ListRow>
      ))}
      {countAlerts(report.alerts, 'failed') > 0 && (
        <Button
          label='Resend alerts'
          icon='refresh'
          variant='plain'
          isCompact
          isLoading={isPending}
          onPress={() => resendAlerts({ failedOnly: true })}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: spacing.xs, paddingBottom: 2 }
})
