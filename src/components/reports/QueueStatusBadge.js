import { useItemProgress } from '../../hooks/useItemProgress.js'
import { Badge } from '../ui/index.js'
import { BADGE_BY_STATUS } from './statusBadges.js'

function UploadingBadge ({ item }) {
  const { percent } = useItemProgress(item)
  return <Badge tone='info' icon='arrow-up-circle' label={`Uploading ${percent}%`} />
}

export function QueueStatusBadge ({ item }) {
  return item.state === 'uploading' ? <UploadingBadge item={item} /> : <Badge {...BADGE_BY_STATUS[item.state]} />
}
