import { StyleSheet, View } from 'react-native'
import { Badge, Button, Card, Icon, IconDisc, ListRow, Screen, Text } from '../../../components/ui/index.js'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { spacing } from '../../../theme/index.js'
import { showErrorToast } from '../../../utils/toast.js'
import { useIsCompact } from '../hooks/useIsCompact.js'

const PERMISSION_ROWS = [
  { name: 'camera', icon: 'videocam-outline', title: 'Camera', subtitle: 'To film the site' },
  { name: 'microphone', icon: 'mic-outline', title: 'Microphone', subtitle: 'To record what you say' },
  { name: 'location', icon: 'location-outline', title: 'Location', subtitle: 'Optional, adds a map' }
]

const BADGE_BY_STATUS = {
  granted: <Badge tone='success' icon='checkmark-circle' label='On' />,
  denied: <Badge tone='danger' icon='close-circle' label='Off' />,
  undetermined: null
}

const isBlocked = ({ granted, canAskAgain }) => !granted && !canAskAgain

export function PermissionExplanation ({ permissions, onRequest }) {
  const { camera } = useAdapters()
  const isCompact = useIsCompact()
  const footer = isBlocked(permissions.camera) || isBlocked(permissions.microphone)
    ? <Button label='Open settings' icon='settings-outline' onPress={() => camera.openSettings().catch(showErrorToast)} />
    : <Button label='Continue' onPress={onRequest} />

  return (
    <Screen isTab footer={footer} contentStyle={styles.content}>
      <View style={styles.introduction}>
        {!isCompact && <IconDisc icon='videocam' size={96} style={styles.disc} />}
        <Text role='heading' variant='title1' align='center'>Allow the camera{'\n'}and microphone</Text>
        <Text color='textSecondary' align='center'>
          Sitereel needs both to record a report. Nothing is recorded until you tap record.
        </Text>
      </View>
      <Card hasDividers>
        {PERMISSION_ROWS.map(({ name, icon, title, subtitle }) => (
          <ListRow
            key={name}
            accessible
            title={title}
            subtitle={subtitle}
            leading={<Icon name={icon} size={24} />}
            trailing={BADGE_BY_STATUS[permissions[name].status]}
          />
        ))}
      </Card>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xxl, paddingTop: spacing.lg },
  introduction: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, maxWidth: 320 },
  disc: { marginBottom: spacing.md }
})
