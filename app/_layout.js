export { RootLayout as default } from '../src/navigation/RootLayout.js'
export { CrashScreen as ErrorBoundary } from '../src/screens/Crash/index.js'
