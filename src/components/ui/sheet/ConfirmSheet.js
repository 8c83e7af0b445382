import { StyleSheet, View } from 'react-native'
import { spacing, useIsShortWindow } from '../../../theme/index.js'
import { Button } from '../Button.js'
import { IconDisc } from '../IconDisc.js'
import { Text } from '../Text.js'
import { BottomSheet } from './BottomSheet.js'

function ConfirmButtons ({ tone, confirmLabel, cancelLabel, isLoading, isConfirmDisabled, onConfirm, onClose }) {
  return (
    <>
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'destructive' : 'primary'}
        isLoading={isLoading}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant='secondary' onPress={onClose} />
    </>
  )
}

/** Asks before an action. `children` go under the message, and `footer` replaces both buttons. */
export function ConfirmSheet ({ isOpen, onClose, icon, tone = 'danger', title, message, footer, children, ...buttonProps }) {
  const isShortWindow = useIsShortWindow()

  return (
    <BottomSheet
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={footer ?? <ConfirmButtons tone={tone} onClose={onClose} {...buttonProps} />}
    >
      <View style={styles.question}>
        <IconDisc icon={icon} tone={tone} size={isShortWindow ? 48 : 64} style={styles.disc} />
        <Text role='heading' variant='title2' align='center'>{title}</Text>
        <Text color='textSecondary' align='center'>{message}</Text>
      </View>
      {children}
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  disc: { marginVertical: spacing.xs }
})
