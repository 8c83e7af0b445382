import { useAtomValue } from 'jotai'
import { useState } from 'react'
import { Platform, ScrollView, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Button, EmptyState, Spinner } from '../../../components/ui/index.js'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { isOnlineAtom } from '../../../state.js'
import { spacing, useStyles } from '../../../theme/index.js'
import { isReportPageUrl, openExternalUrl } from '../pageNavigation.js'

function UnavailablePage (emptyStateProps) {
  const styles = useStyles(createStyles)
  return (
    <ScrollView contentContainerStyle={styles.unavailable}>
      <EmptyState icon='cloud-offline' tone='warning' {...emptyStateProps} />
    </ScrollView>
  )
}

export function ReportPage ({ shareUrl }) {
  const styles = useStyles(createStyles)
  const { WebView } = useAdapters()
  const isOnline = useAtomValue(isOnlineAtom)
  const [loadState, setLoadState] = useState('loading')
  const handleFailure = () => setLoadState('failed')

  function handleNavigation ({ url }) {
    if (isReportPageUrl(url, shareUrl)) return true
    openExternalUrl(url)
    return false
  }

  function handleHttpError ({ nativeEvent }) {
    // With a 4xx status the server's own page gives the reason.
    if (nativeEvent.statusCode >= 500) handleFailure()
  }

  if (!isOnline && loadState !== 'loaded') {
    return <UnavailablePage title='You’re offline' message='The page needs a connection. You can still copy its link.' />
  }
  if (loadState === 'failed') {
    return (
      <UnavailablePage title='The page didn’t load' message='The report is safe on the server.'>
        <Button label='Try again' icon='refresh' variant='secondary' onPress={() => setLoadState('loading')} />
      </UnavailablePage>
    )
  }

  // The keyboard would cover the comment form on Android, whereas the iOS web view insets itself.
  return (
    <KeyboardAvoidingView behavior='padding' automaticOffset enabled={Platform.OS === 'android'} style={styles.page}>
      <WebView
        // With this parameter the sender's own playback does not count as a view.
        source={{ uri: `${shareUrl}?viewer=sender` }}
        accessibilityLabel='Report page'
        allowsInlineMediaPlayback
        allowsFullscreenVideo
        // A URL outside the list would bypass onShouldStartLoadWithRequest.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={handleNavigation}
        onOpenWindow={({ nativeEvent }) => openExternalUrl(nativeEvent.targetUrl)}
        onFileDownload={({ nativeEvent }) => openExternalUrl(nativeEvent.downloadUrl)}
        onLoad={() => setLoadState((state) => state === 'failed' ? state : 'loaded')}
        onError={handleFailure}
        onHttpError={handleHttpError}
        onContentProcessDidTerminate={handleFailure}
        onRenderProcessGone={handleFailure}
      />
      {loadState === 'loading' && <Spinner aria-label='Loading the report page' size='large' style={styles.spinner} />}
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  page: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  unavailable: { flexGrow: 1, paddingHorizontal: spacing.gutter }
})
