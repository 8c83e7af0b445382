import { getToneTokens } from '../../theme/index.js'
import { Disc } from './Disc.js'
import { Icon } from './Icon.js'

export function IconDisc ({ icon, tone = 'accent', size = 40, isSolid, style }) {
  const { foreground, background } = getToneTokens(tone)

  return (
    <Disc size={size} color={isSolid ? foreground : background} style={style}>
      <Icon name={icon} size={size / 2} color={isSolid ? 'surface' : foreground} />
    </Disc>
  )
}
