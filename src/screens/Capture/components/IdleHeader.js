import { StyleSheet, View } from 'react-native'
import { UploadBanner } from '../../../components/UploadBanner/index.js'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { spacing } from '../../../theme/index.js'
import { showErrorToast } from '../../../utils/toast.js'
import { CaptureNotice } from './CaptureNotice.js'
import { JobNameField } from './JobNameField.js'
import { LocationBadge } from './LocationBadge.js'
import { RecentJobNames } from './RecentJobNames.js'

export function IdleHeader ({ options, isLocationAllowed }) {
  const { camera } = useAdapters()
  const isLandscape = useIsLandscape()
  const { mode, jobName, setJobName } = options
  const openSettings = () => camera.openSettings().catch(showErrorToast)

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <JobNameField value={jobName} onChangeText={setJobName} />
        {isLocationAllowed
          ? <LocationBadge />
          : <LocationBadge accessibilityHint='Opens settings' onPress={openSettings} />}
      </View>
      {jobName === '' && !isLandscape && <RecentJobNames onSelect={setJobName} />}
      <CaptureNotice mode={mode} />
      <UploadBanner />
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: spacing.sm }
})
