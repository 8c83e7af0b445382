import { QueryClientProvider } from '@tanstack/react-query'
import { hideAsync } from 'expo-splash-screen'
import { createStore, Provider as StoreProvider } from 'jotai'
import { useEffect, useState } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ToastHost } from '../components/ui/index.js'
import { useAdapters } from '../contexts/AdaptersContext.js'
import { AuthContext } from '../contexts/AuthContext.js'
import { startApp } from '../session/startApp.js'
import { ThemeProvider } from '../theme/index.js'
import { logError } from '../utils/logError.js'
import { NavigationTheme } from './NavigationTheme.js'
import { RootStack } from './RootStack.js'

function RootView () {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <NavigationTheme>
              <RootStack />
            </NavigationTheme>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export function RootLayout () {
  const adapters = useAdapters()
  const [store] = useState(() => createStore())
  const [app, setApp] = useState(null)
  const [startupError, setStartupError] = useState(null)

  useEffect(() => {
    const appPromise = startApp(adapters, store)
    appPromise.then(setApp, setStartupError).then(hideAsync)
    return () => { appPromise.then(({ stop }) => stop()).catch(logError) }
  }, [adapters, store])

  // The route's error boundary shows the crash screen, whose button mounts this layout again.
  if (startupError) throw startupError
  if (!app) return null

  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={app.queryClient}>
        <AuthContext value={app.auth}>
          <RootView />
        </AuthContext>
      </QueryClientProvider>
    </StoreProvider>
  )
}
