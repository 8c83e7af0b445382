import { formatTimeCode } from '@sitereel/contract'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { Button } from '../../../components/ui/index.js'
import { useAuth } from '../../../hooks/useAuth.js'
import { useNowMs } from '../../../hooks/useNowMs.js'
import { showErrorToast, showSuccessToast } from '../../../utils/toast.js'

const RESEND_DELAY_S = 30

export function ResendButton ({ email, onResent }) {
  const { api } = useAuth()
  const nowMs = useNowMs()
  // The countdown runs from a timestamp, because timers pause while the user reads the code in another app.
  const [sentAtMs, setSentAtMs] = useState(nowMs)
  const remainingS = RESEND_DELAY_S - Math.round((nowMs - sentAtMs) / 1000)
  const { mutate: resendCode, isPending } = useMutation({
    mutationFn: () => api.auth.requestCode({ email }),
    onSuccess: () => {
      showSuccessToast('New code sent')
      setSentAtMs(nowMs)
      onResent()
    },
    onError: showErrorToast
  })

  if (remainingS > 0) {
    return <Button label={`Resend code in ${formatTimeCode(remainingS)}`} icon='time-outline' isDisabled />
  }
  return (
    <Button label='Resend code' icon='refresh' variant='secondary' isLoading={isPending} onPress={() => resendCode()} />
  )
}
