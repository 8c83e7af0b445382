import { TRIAL_DAYS } from '@sitereel/contract'
import { ProgressBar } from '../ui/index.js'

/** The remaining part of the trial, on the brand colour. An extended trial shows as full. */
export function TrialProgressBar ({ trialDaysLeft, height }) {
  const progress = Math.min(1, trialDaysLeft / TRIAL_DAYS)
  return <ProgressBar label='Trial left' progress={progress} color='accent' trackColor='onBrandFill' height={height} />
}
