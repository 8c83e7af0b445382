import Svg, { Path } from 'react-native-svg'
import { useTheme } from '../../theme/index.js'

const PIN_PATH = 'M24 1.5a19 19 0 0 1 13.2 32.67L25.74 45.3a2.5 2.5 0 0 1-3.48 0L10.8 34.17A19 19 0 0 1 24 1.5Z'
const REEL_HOLES = [
  { x: 24, y: 20.5, radius: 2 },
  { x: 24, y: 10.2, radius: 4.3 },
  { x: 33.8, y: 17.32, radius: 4.3 },
  { x: 30.05, y: 28.83, radius: 4.3 },
  { x: 17.95, y: 28.83, radius: 4.3 },
  { x: 14.2, y: 17.32, radius: 4.3 }
]

function createCirclePath ({ x, y, radius }) {
  const halfCircle = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`
}

const MARK_PATH = PIN_PATH + REEL_HOLES.map(createCirclePath).join('')

export function BrandMark ({ size }) {
  const { colors } = useTheme()

  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 48 48'>
      <Path d={MARK_PATH} fill={colors.accent} fillRule='evenodd' />
    </Svg>
  )
}
