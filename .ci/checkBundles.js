// Exports the production iOS and Android bundles, and fails if one holds a file that must not ship.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'build'
const UNSHIPPED_PATH_PATTERN = /^\/(dev|test-support|server)\//

function listSourcePaths (platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'))
  const { sections } = JSON.parse(readFileSync(path.join(directory, sourceMapName)))
  return sections.flatMap(({ map }) => map.sources)
}

// Without --no-bytecode the export needs the Hermes compiler, which has no build for Linux on Arm.
execFileSync('npx', ['expo', 'export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, API_URL: 'https://reports.example.com', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  stdio: 'inherit'
})

for (const platform of ['ios', 'android']) {
  const sourcePaths = listSourcePaths(platform)
  assert.ok(sourcePaths.includes('/src/App.js'), `the ${platform} source map does not list /src/App.js`)
  assert.deepEqual(sourcePaths.filter((sourcePath) => UNSHIPPED_PATH_PATTERN.test(sourcePath)), [])
  console.log(`${platform}: ${sourcePaths.length} source files, none from dev/, test-support/ or server/`)
}
