import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn } from 'react-native-reanimated'
import { Icon, IconDisc, PressableScale, Text } from '../../../components/ui/index.js'
import { useIsLandscape } from '../../../hooks/useIsLandscape.js'
import { durations, radii, sizes, spacing, ThemeProvider, useStyles, useTheme } from '../../../theme/index.js'
import { getErrorMessage } from '../../../utils/errorMessages.js'

const ARROW_SIZE = 14

function Callout ({ isLandscape }) {
  const styles = useStyles(createStyles)
  const { title, message } = getErrorMessage('recipient_missing')

  return (
    <Animated.View entering={FadeIn.duration(durations.stateChange)} style={styles.callout}>
      <View style={styles.calloutBody}>
        <IconDisc icon='people' tone='warning' size={44} />
        <View style={styles.calloutText}>
          <Text variant='bodyStrong'>{title}</Text>
          <Text variant='subhead' color='textSecondary'>{message}</Text>
        </View>
      </View>
      <View style={[styles.arrow, isLandscape && styles.landscapeArrow]} />
    </Animated.View>
  )
}

/** Takes the position of the chips while no recipient is selected. */
export function AddRecipientPrompt ({ hasCallout, onPress }) {
  const styles = useStyles(createStyles)
  const { maxFontScale } = useTheme()
  const isLandscape = useIsLandscape()
  const color = hasCallout ? 'onAccent' : 'onMedia'

  return (
    <View style={isLandscape ? styles.landscapePrompt : styles.prompt}>
      {hasCallout && (
        <ThemeProvider scheme='light' maxFontScale={maxFontScale}><Callout isLandscape={isLandscape} /></ThemeProvider>
      )}
      <PressableScale aria-label='Add recipient' onPress={onPress} style={[styles.button, hasCallout && styles.highlightedButton]}>
        <Icon name='add' size={22} color={color} />
        <Text variant='bodyStrong' color={color}>Add recipient</Text>
      </PressableScale>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  prompt: { alignSelf: 'stretch', alignItems: 'center', pointerEvents: 'box-none' },
  landscapePrompt: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.mediaScrim
  },
  highlightedButton: { outlineStyle: 'solid', outlineWidth: 3, outlineColor: colors.onMedia, backgroundColor: colors.accent },
  callout: { position: 'absolute', bottom: '100%', width: 296, marginBottom: spacing.sm, pointerEvents: 'none' },
  calloutBody: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface
  },
  calloutText: { flex: 1 },
  arrow: {
    alignSelf: 'center',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginTop: -ARROW_SIZE / 2 - 1,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
    backgroundColor: colors.surface
  },
  landscapeArrow: { alignSelf: 'flex-start', marginLeft: 72 }
})
