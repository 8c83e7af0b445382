import { ActivityIndicator } from 'react-native'
import { useTheme } from '../../theme/index.js'

export function Spinner ({ color = 'textSecondary', ...indicatorProps }) {
  const { colors } = useTheme()
  return <ActivityIndicator aria-label='Loading' color={colors[color]} {...indicatorProps} />
}
