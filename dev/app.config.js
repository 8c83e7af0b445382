import { readFileSync } from 'node:fs'

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url)))

// Native binaries are built from the root configuration. This one only serves JavaScript.
export default {
  name: 'Sitereel',
  slug: 'sitereel',
  scheme: 'sitereel',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/favicon.png' },
  extra: { router: { sitemap: false } }
}
