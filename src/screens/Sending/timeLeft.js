// The first bytes only fill network buffers, which makes any connection look fast.
const MIN_SAMPLE_MS = 2000

/** Extrapolates from `sentBytes` in `elapsedMs` to 'About 15 s left'. Returns null without enough data. */
export function formatTimeLeft ({ sentBytes, elapsedMs, remainingBytes }) {
  if (elapsedMs < MIN_SAMPLE_MS || sentBytes <= 0 || remainingBytes === 0) return null

  const remainingS = remainingBytes / sentBytes * elapsedMs / 1000
  const roundedS = Math.ceil(remainingS / 5) * 5
  return roundedS < 60 ? `About ${roundedS} s left` : `About ${Math.round(roundedS / 60)} min left`
}
