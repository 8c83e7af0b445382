import { render } from '@testing-library/react-native'
import { Provider as StoreProvider } from 'jotai'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { ToastHost } from '../src/components/ui/index.js'
import { ThemeProvider } from '../src/theme/index.js'

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 }
}

function Providers ({ children }) {
  return (
    <StoreProvider>
      <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
        <ThemeProvider>
          {children}
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </StoreProvider>
  )
}

/** Renders a component that needs neither the router nor a session. */
export function renderComponent (element) {
  return render(element, { wrapper: Providers })
}
