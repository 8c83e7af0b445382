/** A report is expired from `expiresAt` on, whether or not the retention job has run. */
export function isReportExpired ({ state, expiresAt }, now) {
  return state === 'expired' || (expiresAt !== null && expiresAt <= now)
}
