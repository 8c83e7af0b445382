import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard from 'neostandard'

const GENERATED_DIRECTORIES = ['**/.expo/', '**/build/', '.data/', 'android/', 'ios/']
const TEST_FILES = ['**/__tests__/**', '**/test-support/**']

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test-support)/',
  message: 'Production code cannot import stand-ins or test support.'
}
const UI_IMPORTS = {
  regex: '^(react|expo|jotai|@expo|@tanstack)',
  message: 'The upload engine also runs in Node, without React or Expo.'
}

// neostandard applies its JSX rules to .jsx files only.
const standardConfigs = neostandard({ ignores: GENERATED_DIRECTORIES }).map((config) =>
  config.name === 'neostandard/jsx' ? { ...config, files: ['**/*.js'], ignores: [] } : config
)

export default [
  ...standardConfigs,
  {
    rules: {
      'no-nested-ternary': 'error',
      '@stylistic/max-len': ['error', { code: 120, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true }]
    }
  },
  {
    files: ['app/**', 'src/**', 'dev/browser/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  {
    files: ['index.js', 'app/**', 'src/**', 'contract/**', 'server/**'].map((pattern) => [pattern, '**/*.js']),
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }]
    }
  },
  {
    files: ['src/{api,database,upload}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, UI_IMPORTS] }] }
  },
  { files: ['src/**/__tests__/**', 'test-support/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['dev/browser/**', 'server/assets/**/*.js', 'e2e/**/*.js', 'bench/**/*.js'],
    languageOptions: { globals: globals.browser }
  }
]
