import { NoAlertsNotice } from '../../../components/reports/NoAlertsNotice.js'
import { BottomSheet, Button, Notice } from '../../../components/ui/index.js'
import { groupAlertsByRecipient } from '../../../utils/alerts.js'
import { formatShortDate, formatTime } from '../../../utils/formatDates.js'
import { RecipientDeliveryCard } from './RecipientDeliveryCard.js'

function ViewNotice ({ firstViewedAt }) {
  if (!firstViewedAt) {
    return <Notice tone='neutral' icon='eye-off-outline' title='Not viewed yet' message='No one has played the video.' />
  }
  const message = `First opened ${formatShortDate(firstViewedAt)} at ${formatTime(firstViewedAt)}.`
  return <Notice tone='success' icon='eye' title='Page viewed' message={message} />
}

export function DeliverySheet ({ isOpen, alerts, firstViewedAt, onResend, onAddRecipients, onClose }) {
  const footer = (
    <>
      {alerts.length > 0 && <Button label='Resend alerts' icon='refresh' onPress={onResend} />}
      <Button label='Send to more people' icon='person-add-outline' variant='secondary' onPress={onAddRecipients} />
    </>
  )

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title='Delivery' footer={footer}>
      <ViewNotice firstViewedAt={firstViewedAt} />
      {alerts.length === 0 && <NoAlertsNotice />}
      {groupAlertsByRecipient(alerts).map((group) => (
        <RecipientDeliveryCard key={group.recipientId} name={group.name} alerts={group.alerts} />
      ))}
    </BottomSheet>
  )
}
