import { Appearance } from 'react-native'

export const nativeAppearance = {
  /** Applies `appearance` ('system', 'light' or 'dark') to what the platform draws, such as pickers and menus. */
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance)
}
