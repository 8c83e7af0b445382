import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { RecipientPicker } from '../../../components/RecipientPicker/index.js'
import { Button, ButtonRow, useFooterPadding } from '../../../components/ui/index.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { useResendAlerts } from '../../../hooks/useResendAlerts.js'
import { spacing, useStyles } from '../../../theme/index.js'
import { copyReportLink } from '../../../utils/reportLinks.js'
import { DeliveryRow } from './DeliveryRow.js'
import { DeliverySheet } from './DeliverySheet.js'
import { ResendSheet } from './ResendSheet.js'

const NO_IDS = []

export function ActionBar ({ report, isStale }) {
  const styles = useStyles(createStyles)
  const paddingBottom = useFooterPadding()
  const hasIcons = !useIsNarrowWindow()
  const [sheetName, setSheetName] = useState(null)
  const { mutate: resendAlerts, isPending: isResending } = useResendAlerts(report.id)
  const alerts = report.alerts ?? []
  const closeSheet = () => setSheetName(null)

  function handleResend (body) {
    closeSheet()
    resendAlerts(body)
  }

  function handlePickerConfirm (recipientIds) {
    closeSheet()
    if (recipientIds.length > 0) resendAlerts({ recipientIds })
  }

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <DeliveryRow report={report} isStale={isStale} onPress={() => setSheetName('delivery')} />
      <ButtonRow>
        <Button
          label='Resend alerts'
          icon={hasIcons && 'refresh'}
          variant='secondary'
          isLoading={isResending}
          isDisabled={alerts.length === 0}
          onPress={() => setSheetName('resend')}
        />
        <Button label='Copy link' icon={hasIcons && 'copy-outline'} onPress={() => copyReportLink(report)} />
      </ButtonRow>
      <DeliverySheet
        isOpen={sheetName === 'delivery'}
        alerts={alerts}
        firstViewedAt={report.firstViewedAt}
        onResend={() => setSheetName('resend')}
        onAddRecipients={() => setSheetName('recipients')}
        onClose={closeSheet}
      />
      <ResendSheet isOpen={sheetName === 'resend'} alerts={alerts} onResend={handleResend} onClose={closeSheet} />
      <RecipientPicker
        isOpen={sheetName === 'recipients'}
        selectedIds={NO_IDS}
        confirmLabel='Send'
        onConfirm={handlePickerConfirm}
        onClose={closeSheet}
      />
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: 2, backgroundColor: colors.surface }
})
