import { useAtomValue } from 'jotai'
import { StyleSheet, View } from 'react-native'
import { isRecordingAtom } from '../../state.js'
import { spacing, ThemeProvider, useStyles } from '../../theme/index.js'
import { TabButton } from './TabButton.js'

// Four labels share the width, so they cannot follow the largest text sizes.
const MAX_FONT_SCALE = 1.25
const CAPTURE_ROUTE_NAME = 'index'
const TAB_BY_ROUTE_NAME = {
  [CAPTURE_ROUTE_NAME]: { label: 'Capture', icon: 'videocam' },
  reports: { label: 'Reports', icon: 'film' },
  recipients: { label: 'Recipients', icon: 'people' },
  account: { label: 'Account', icon: 'person-circle' }
}

function TabList ({ insets, children }) {
  const styles = useStyles(createStyles)
  const padding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm
  }

  return <View role='tablist' style={[styles.tabList, padding]}>{children}</View>
}

/** Takes the props that expo-router's Tabs passes to `tabBar`. */
export function TabBar ({ state, emitter, navigateToTab, insets }) {
  const isRecording = useAtomValue(isRecordingAtom)
  if (isRecording) return null

  const activeRoute = state.routes[state.index]

  function selectTab (route) {
    // A list scrolls to its top on the tabPress event of its own tab.
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
    if (route !== activeRoute) navigateToTab(route.key)
  }

  return (
    <ThemeProvider scheme={activeRoute.name === CAPTURE_ROUTE_NAME ? 'dark' : undefined} maxFontScale={MAX_FONT_SCALE}>
      <TabList insets={insets}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.name}
            {...TAB_BY_ROUTE_NAME[route.name]}
            position={index + 1}
            tabCount={state.routes.length}
            isActive={route === activeRoute}
            onPress={() => selectTab(route)}
          />
        ))}
      </TabList>
    </ThemeProvider>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface
  }
})
