import { Keyboard, ScrollView, StyleSheet } from 'react-native'
import { useSession } from '../../../hooks/useSession.js'
import { spacing } from '../../../theme/index.js'
import { playSelectionHaptic } from '../../../utils/haptics.js'
import { useValueOnFocus } from '../hooks/useValueOnFocus.js'
import { Pill, PILL_HIT_SLOP } from './Pill.js'

export function RecentJobNames ({ onSelect }) {
  const { uploadEngine } = useSession()
  const [jobNames] = useValueOnFocus(uploadEngine.listRecentJobNames)
  if (!jobNames?.length) return null

  function selectJobName (jobName) {
    playSelectionHaptic()
    Keyboard.dismiss()
    onSelect(jobName)
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {jobNames.map((jobName) => (
        <Pill
          key={jobName}
          icon='time-outline'
          iconColor='onMediaMuted'
          label={jobName}
          aria-label={`Recent job: ${jobName}`}
          onPress={() => selectJobName(jobName)}
          style={styles.jobName}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.md, marginVertical: -PILL_HIT_SLOP },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: PILL_HIT_SLOP },
  jobName: { maxWidth: 240 }
})
