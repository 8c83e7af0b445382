import { router } from 'expo-router'
import { SendButton } from '../../../components/reports/SendButton.js'
import { Button, ButtonRow } from '../../../components/ui/index.js'
import { useAdapters } from '../../../contexts/AdaptersContext.js'
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow.js'
import { useSendReport } from '../../../hooks/useSendReport.js'
import { hasLocalVideo } from '../../../utils/queueItems.js'
import { showErrorToast } from '../../../utils/toast.js'

export function DraftActions ({ item, onDelete }) {
  const { videoFiles } = useAdapters()
  const { mutate: sendReport } = useSendReport()
  const hasIcons = !useIsNarrowWindow()
  const hasVideo = hasLocalVideo(item)
  const isUploading = item.state === 'uploading'
  const openSending = () => router.replace(`/sending/${item.reportId}`)
  const saveVideo = () => videoFiles.shareFile(item.localFileUri).catch(showErrorToast)

  return (
    <>
      {isUploading && <Button label='View progress' icon='cloud-upload-outline' onPress={openSending} />}
      {!isUploading && hasVideo && (
        <SendButton item={item} onSend={() => sendReport(item.reportId, { onSuccess: openSending })} />
      )}
      <ButtonRow>
        {item.state === 'failed' && hasVideo && (
          <Button label='Save video' icon={hasIcons && 'download-outline'} variant='outline' onPress={saveVideo} />
        )}
        <Button label='Delete draft' icon={hasIcons && 'trash-outline'} variant='danger' onPress={onDelete} />
      </ButtonRow>
    </>
  )
}
