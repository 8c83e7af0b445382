import { Tabs } from 'expo-router/js-tabs'
import { StyleSheet, View } from 'react-native'
import { TabBar } from '../components/TabBar/index.js'
import { UploadBanner } from '../components/UploadBanner/index.js'
import { spacing, useStyles } from '../theme/index.js'
import { SCREEN_OPTIONS } from './screenOptions.js'

// The banner takes its own space, so it never covers a row or a button. Capture shows it under the job name.
function TabFooter (tabBarProps) {
  const styles = useStyles(createStyles)
  const { routes, index } = tabBarProps.state
  const isCaptureActive = routes[index].name === 'index'

  return (
    <View style={styles.footer}>
      {!isCaptureActive && <UploadBanner style={styles.banner} />}
      <TabBar {...tabBarProps} />
    </View>
  )
}

export function TabsLayout () {
  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(tabBarProps) => <TabFooter {...tabBarProps} />}>
      <Tabs.Screen name='index' />
      <Tabs.Screen name='reports' />
      <Tabs.Screen name='recipients' />
      <Tabs.Screen name='account' />
    </Tabs>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  footer: { backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm }
})
