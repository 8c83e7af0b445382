const UNITS = [
  { symbol: 'KB', unitBytes: 1024 },
  { symbol: 'MB', unitBytes: 1024 ** 2 },
  { symbol: 'GB', unitBytes: 1024 ** 3 }
]

function selectUnit (sizeBytes) {
  return UNITS.find(({ unitBytes }) => Math.round(sizeBytes / unitBytes) < 1000) ?? UNITS.at(-1)
}

function formatAmount (sizeBytes, { unitBytes }) {
  const amount = sizeBytes / unitBytes
  return String(Number(amount.toFixed(amount < 10 ? 1 : 0)))
}

/** Formats a size as '320 KB', '4.6 MB' or '44 MB'. */
export function formatSize (sizeBytes) {
  const unit = selectUnit(sizeBytes)
  return `${formatAmount(sizeBytes, unit)} ${unit.symbol}`
}

/** Formats an upload's progress as '27 of 44 MB'. */
export function formatSizeProgress (uploadedBytes, totalBytes) {
  return `${formatAmount(uploadedBytes, selectUnit(totalBytes))} of ${formatSize(totalBytes)}`
}
