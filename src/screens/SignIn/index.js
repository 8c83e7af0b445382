import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FocusedStatusBar, getLegalLinks, LegalLinks, Text, useFooterPadding } from '../../components/ui/index.js'
import { radii, spacing, useStyles } from '../../theme/index.js'
import { Hero } from './components/Hero.js'
import { SignInForm } from './components/SignInForm.js'

// The distance below the caret that stays above the keyboard: an error message and the primary button.
const CARET_CLEARANCE = 128

export function SignInScreen () {
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  const paddingBottom = useFooterPadding()

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FocusedStatusBar style='light' />
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        <Hero />
        <View style={[styles.panel, { paddingBottom }]}>
          <SignInForm />
          <View>
            <Text variant='caption' color='textSecondary' align='center'>First month free. No lock-in contract.</Text>
            {getLegalLinks().length > 0 && <LegalLinks prefix='By continuing you accept the' separator='and' />}
          </View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface
  }
})
