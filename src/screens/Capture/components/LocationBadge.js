import { useAtomValue } from 'jotai'
import { locationStatusAtom } from '../atoms.js'
import { Pill } from './Pill.js'

const MAX_ACCURATE_RADIUS_M = 25

function formatAccuracy (accuracyM) {
  return accuracyM < 1000 ? `±${Math.ceil(accuracyM)} m` : `±${Math.round(accuracyM / 1000)} km`
}

function getPillProps ({ fix, isSearching }) {
  const warningProps = { icon: 'location-outline', iconColor: 'warning' }
  if (fix === null && isSearching) return { icon: 'location-outline', iconColor: 'onMediaMuted', label: 'Locating…' }
  if (fix === null) return { ...warningProps, label: 'No location' }
  if (fix.accuracyM === null) return { ...warningProps, label: 'Located' }

  const label = formatAccuracy(fix.accuracyM)
  const iconProps = fix.accuracyM <= MAX_ACCURATE_RADIUS_M ? { icon: 'location', iconColor: 'success' } : warningProps
  return { ...iconProps, label, role: 'img', 'aria-label': `Location accuracy ${label}` }
}

export function LocationBadge (pillProps) {
  return <Pill accessible {...getPillProps(useAtomValue(locationStatusAtom))} {...pillProps} />
}
