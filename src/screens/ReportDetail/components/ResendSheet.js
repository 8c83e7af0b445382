import { Button, ConfirmSheet } from '../../../components/ui/index.js'
import { countAlerts, groupAlertsByRecipient } from '../../../utils/alerts.js'
import { formatCount } from '../../../utils/formatCount.js'
import { formatNameList } from '../../../utils/formatNames.js'

export function ResendSheet ({ isOpen, alerts, onResend, onClose }) {
  const failedCount = countAlerts(alerts, 'failed')
  const isPartlyFailed = failedCount > 0 && failedCount < alerts.length
  const names = formatNameList(groupAlertsByRecipient(alerts))
  const footer = (
    <>
      {isPartlyFailed && (
        <Button
          label={`Resend ${formatCount(failedCount, 'failed alert')}`}
          onPress={() => onResend({ failedOnly: true })}
        />
      )}
      <Button label='Resend to everyone' variant={isPartlyFailed ? 'outline' : 'primary'} onPress={() => onResend({})} />
      <Button label='Not now' variant='secondary' onPress={onClose} />
    </>
  )

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon='paper-plane'
      tone='accent'
      title='Resend alerts?'
      message={`Alerts use the latest contact details you have saved for ${names}.`}
      footer={footer}
    />
  )
}
