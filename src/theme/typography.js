// The package's root module would bundle all 18 font files.
import { Inter_400Regular as regularFont } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium as mediumFont } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold as semiBoldFont } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold as boldFont } from '@expo-google-fonts/inter/700Bold'

// Each weight is its own family, because Android ignores fontWeight for a font loaded at run time.
const REGULAR = 'Inter-Regular'
const MEDIUM = 'Inter-Medium'
const SEMI_BOLD = 'Inter-SemiBold'
const BOLD = 'Inter-Bold'

export const fontAssets = { [REGULAR]: regularFont, [MEDIUM]: mediumFont, [SEMI_BOLD]: semiBoldFont, [BOLD]: boldFont }

/** Headers and footers do not scroll, so at the largest iOS text sizes they would leave no space for the content. */
export const MAX_CONTROL_FONT_SCALE = 2

export const typography = {
  display: { fontFamily: BOLD, fontSize: 34, lineHeight: 39, letterSpacing: -1 },
  title1: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title2: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.45 },
  headline: { fontFamily: SEMI_BOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  field: { fontFamily: REGULAR, fontSize: 17, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  subhead: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  tabLabel: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 }
}
