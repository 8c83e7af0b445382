// A browser cannot detect a screen reader, and react-native-web always reports one.
export const screenReader = { isEnabled: async () => false }
