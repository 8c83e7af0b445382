import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import { useState } from 'react'
import { useSendReport } from '../../hooks/useSendReport.js'
import { useSession } from '../../hooks/useSession.js'
import { showErrorToast, showSuccessToast } from '../../utils/toast.js'
import { DeleteDraftSheet } from '../DeleteDraftSheet/index.js'
import { BottomSheet, Button, ButtonRow } from '../ui/index.js'
import { InterruptedFootage } from './InterruptedFootage.js'

/** Closing the sheet keeps the recording as a draft. */
export function SendOrDeleteSheet ({ item, isOpen, onClose }) {
  const { reportId } = item
  const { uploadEngine } = useSession()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const sendMutation = useSendReport()
  const deleteMutation = useMutation({
    mutationFn: () => uploadEngine.deleteDraft(reportId),
    onSuccess: () => showSuccessToast('Draft deleted'),
    onError: showErrorToast
  })

  const sendReport = () => sendMutation.mutate(reportId, { onSuccess: () => router.navigate(`/sending/${reportId}`) })

  function openDraft () {
    onClose()
    router.navigate(`/draft/${reportId}`)
  }

  const buttons = (
    <ButtonRow>
      <Button label='Delete draft' variant='danger' onPress={() => setIsConfirmingDeletion(true)} />
      <Button label='Send' icon='paper-plane' isLoading={sendMutation.isPending} onPress={sendReport} />
    </ButtonRow>
  )

  return (
    <>
      <BottomSheet title='Recording interrupted' isOpen={isOpen && !isConfirmingDeletion} footer={buttons} onClose={onClose}>
        <InterruptedFootage item={item} onPress={openDraft} />
      </BottomSheet>
      <DeleteDraftSheet
        hasVideo
        isOpen={isOpen && isConfirmingDeletion}
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate()}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  )
}
