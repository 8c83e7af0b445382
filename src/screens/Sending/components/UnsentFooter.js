import { useKeepAwake } from 'expo-keep-awake'
import { router } from 'expo-router'
import { useEffect } from 'react'
import { Platform } from 'react-native'
import { SendButton } from '../../../components/reports/SendButton.js'
import { Button, Text } from '../../../components/ui/index.js'
import { useSendReport } from '../../../hooks/useSendReport.js'
import { hasLocalVideo } from '../../../utils/queueItems.js'
import { useIsScreenReaderEnabled } from '../useIsScreenReaderEnabled.js'

const OPEN_REPORTS_DELAY_MS = 4000

const openReports = () => router.dismissTo('/reports')

function FooterNote ({ children }) {
  return <Text variant='subhead' color='textSecondary' align='center'>{children}</Text>
}

function ProgressFooter ({ status }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  // Android freezes a background app within seconds, whereas iOS continues an upload task.
  const needsForeground = Platform.OS === 'android' && status !== 'processing'

  return (
    <>
      <FooterNote>
        {needsForeground
          ? 'You can leave this screen, but leaving the app pauses the upload.'
          : 'You can leave this screen. It keeps sending.'}
      </FooterNote>
      <Button label='Record another' icon='videocam-outline' variant='secondary' onPress={() => router.dismissTo('/')} />
    </>
  )
}

function OfflineFooter () {
  const isScreenReaderEnabled = useIsScreenReaderEnabled()

  useEffect(() => {
    if (isScreenReaderEnabled) return
    const timeout = setTimeout(openReports, OPEN_REPORTS_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [isScreenReaderEnabled])

  return (
    <>
      {!isScreenReaderEnabled && <FooterNote>Opening Reports in a moment…</FooterNote>}
      <Button label='Go to Reports' onPress={openReports} />
    </>
  )
}

function RetryFooter ({ item }) {
  const { mutate: sendReport } = useSendReport()
  if (!hasLocalVideo(item)) {
    return <Button label='Open draft' onPress={() => router.replace(`/draft/${item.reportId}`)} />
  }

  const exitLabel = item.state === 'failed' ? 'Keep for later' : 'Go to Reports'
  return (
    <>
      <SendButton item={item} onSend={() => sendReport(item.reportId)} />
      <Button label={exitLabel} variant='secondary' onPress={openReports} />
    </>
  )
}

export function UnsentFooter ({ item, status }) {
  if (status === 'offline') return <OfflineFooter />
  if (status === 'backoff' || status === 'failed') return <RetryFooter item={item} />
  return <ProgressFooter status={status} />
}
