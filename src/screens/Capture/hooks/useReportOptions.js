import { MAX_RECIPIENTS_PER_REPORT } from '@sitereel/contract'
import { useAtomValue } from 'jotai'
import { useEffect, useState } from 'react'
import { useAuth } from '../../../hooks/useAuth.js'
import { recipientsAtom } from '../../../state.js'
import { logError } from '../../../utils/logError.js'

const MODE_SETTING_KEY = 'recordingMode'
const DEFAULT_MODE = 'live'

function selectRecipients (recipients, chosenIds) {
  return recipients
    .filter(({ id, isDefault }) => chosenIds === null ? isDefault : chosenIds.includes(id))
    .slice(0, MAX_RECIPIENTS_PER_REPORT)
}

/** The mode, job name and recipients of the next report. `mode` is null until the saved mode has loaded. */
export function useReportOptions () {
  const { settings } = useAuth()
  const [mode, setMode] = useState(null)
  const [jobName, setJobName] = useState('')
  // While null, the selection follows the default recipients.
  const [chosenRecipientIds, setRecipientIds] = useState(null)
  const recipients = selectRecipients(useAtomValue(recipientsAtom), chosenRecipientIds)

  useEffect(() => {
    settings.getValue(MODE_SETTING_KEY).catch(logError).then((savedMode) => setMode(savedMode ?? DEFAULT_MODE))
  }, [settings])

  function saveMode (newMode) {
    setMode(newMode)
    settings.setValue(MODE_SETTING_KEY, newMode).catch(logError)
  }

  function resetOptions () {
    setJobName('')
    setRecipientIds(null)
  }

  return { mode, jobName, recipients, saveMode, setJobName, setRecipientIds, resetOptions }
}
