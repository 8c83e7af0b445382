// react-native-web has no Appearance.setColorScheme.
export const nativeAppearance = { setAppearance () {} }
