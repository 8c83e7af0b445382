import { View } from 'react-native'

/** Loads nothing. A test reads its props and fires its events. */
export function WebView (props) {
  return <View testID='web-view' {...props} />
}
