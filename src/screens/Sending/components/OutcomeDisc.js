import Svg, { Circle, Path } from 'react-native-svg'
import { useTheme } from '../../../theme/index.js'

const PATH_BY_TONE = { success: 'M8 12.4l2.8 2.8 5.4-6.2', danger: 'M9 9l6 6m0-6l-6 6' }

/** A solid disc with a check mark or a cross. The glyphs of Ionicons are too thin to read in sunlight. */
export function OutcomeDisc ({ tone, size }) {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 24 24' fill='none'>
      <Circle cx={12} cy={12} r={12} fill={colors[tone]} />
      <Path d={PATH_BY_TONE[tone]} stroke={colors.surface} strokeWidth={1.6} strokeLinecap='round' strokeLinejoin='round' />
    </Svg>
  )
}
