import { ExpoRoot } from 'expo-router'
import { AdaptersContext } from './contexts/AdaptersContext.js'

const routeContext = require.context('../app')

export function App ({ adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  )
}
