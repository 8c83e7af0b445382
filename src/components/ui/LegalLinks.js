import Constants from 'expo-constants'
import { openBrowserAsync } from 'expo-web-browser'
import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '../../theme/index.js'
import { showErrorToast } from '../../utils/toast.js'
import { PressableScale } from './PressableScale.js'
import { Text } from './Text.js'

// Extends one caption line to the minimum touch target.
const LINK_HIT_SLOP = { top: 15, bottom: 15, left: 6, right: 6 }

/** Returns `{ label, url }` for each legal document whose URL is configured. */
export function getLegalLinks () {
  const { termsUrl, privacyUrl } = Constants.expoConfig.extra
  return [{ label: 'Terms', url: termsUrl }, { label: 'Privacy Policy', url: privacyUrl }].filter(({ url }) => url)
}

function Caption ({ children }) {
  return <Text variant='caption' color='textSecondary' align='center'>{children}</Text>
}

export function LegalLinks ({ prefix, suffix, separator = '·' }) {
  const links = getLegalLinks()

  return (
    <View style={styles.row}>
      {prefix && <Caption>{prefix}</Caption>}
      {links.map(({ label, url }, index) => (
        <Fragment key={label}>
          {index > 0 && <Caption>{separator}</Caption>}
          <PressableScale role='link' hitSlop={LINK_HIT_SLOP} onPress={() => openBrowserAsync(url).catch(showErrorToast)}>
            <Text variant='captionStrong' color='accentText'>{label}</Text>
          </PressableScale>
        </Fragment>
      ))}
      {suffix && links.length > 0 && <Caption>{separator}</Caption>}
      {suffix && <Caption>{suffix}</Caption>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xs }
})
