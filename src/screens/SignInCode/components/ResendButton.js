import { formatTimeCode } from '@sitereel/contract'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { Button } from '../../../components/ui/index.js'
import { useAuth } from '../../../hooks/useAuth.js'
import { showErrorToast, showSuccessToast } from '../../../utils/toast.js'

const RESEND_DELAY_S = 30

/** Counts from a timestamp, because timers pause while the user reads the code in another app. */
function useCountdown (durationS) {
  const [startedAtMs, setStartedAtMs] = useState(() => Date.now())
  const [remainingS, setRemainingS] = useState(durationS)

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedS = Math.round((Date.now() - startedAtMs) / 1000)
      setRemainingS(Math.max(durationS - elapsedS, 0))
    }, 1000)
    return () => clearInterval(timer)
  }, [startedAtMs, durationS])

  function restartCountdown () {
    setStartedAtMs(Date.now())
    setRemainingS(durationS)
  }

  return { remainingS, restartCountdown }
}

export function ResendButton ({ email, onResent }) {
  const { api } = useAuth()
  const { remainingS, restartCountdown } = useCountdown(RESEND_DELAY_S)
  const resend = useMutation({
    mutationFn: () => api.auth.requestCode({ email }),
    onError: showErrorToast,
    onSuccess: () => {
      showSuccessToast('New code sent')
      restartCountdown()
      onResent()
    }
  })

  if (remainingS > 0) {
    return <Button label={`Resend code in ${formatTimeCode(remainingS)}`} icon='time-outline' isDisabled />
  }
  return (
    <Button label='Resend code' icon='refresh' variant='secondary' isLoading={resend.isPending} onPress={() => resend.mutate()} />
  )
}
