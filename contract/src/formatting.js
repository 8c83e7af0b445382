// The report page serves this file to the browser, so it imports nothing.

export function getReportTitle ({ jobName }) {
  return jobName || 'Video report'
}

/** Returns 'MO' for 'Maya Okafor': the first letter or digit of the first and the last word. */
export function getInitials (name) {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
  if (initials.length === 0) return '?'
  return (initials.length === 1 ? initials[0] : initials[0] + initials.at(-1)).toUpperCase()
}

/** Formats 168 as '2:48'. */
export function formatTimeCode (seconds) {
  const wholeSeconds = Math.floor(seconds)
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`
}

function formatDegrees (degrees) {
  const digits = Math.abs(degrees).toFixed(5)
  // A negative value that rounds to zero gets no sign.
  return degrees < 0 && Number(digits) > 0 ? `−${digits}` : digits
}

/** Formats a position as '53.80412, −1.55231'. */
export function formatCoordinates ({ lat, lng }) {
  return `${formatDegrees(lat)}, ${formatDegrees(lng)}`
}
