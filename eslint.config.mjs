import js from '@eslint/js'
import prettierConfig from 'eslint-config-prettier'
import importPlugin from 'eslint-plugin-import'
import reactPlugin from 'eslint-plugin-react'
import reactHooksPlugin from 'eslint-plugin-react-hooks'
import reactNativePlugin from 'eslint-plugin-react-native'
import { defineConfig } from 'eslint/config'
import globals from 'globals'

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  screens: ['store', 'ui', 'export', 'styles', 'i18n', 'tools'],
  store: ['export', 'i18n', 'tools'],
  ui: ['styles', 'i18n', 'tools'],
  export: ['styles', 'i18n', 'tools'],
  styles: ['tools'],
  i18n: ['tools'],
  tools: [],
  services: ['tools']
}

// Libraries that have no browser implementation. Only src/services may import them.
const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-audio-record',
  'react-native-blob-util',
  'react-native-localize',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive'
]

// Node has these and Hermes does not, so tests would not reveal their use.
const HERMES_MESSAGE = 'Not implemented by Hermes.'
const MISSING_GLOBALS = ['structuredClone', 'crypto', 'Buffer', 'Worker', 'WebAssembly']
const MISSING_PROPERTIES = [
  ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'Locale'].map(property => ({
    object: 'Intl',
    property
  }))
]

const SPEC_FILES = ['**/*.spec.{js,jsx}']

export default defineConfig([
  { ignores: ['android', 'ios', 'test-results', 'screenshots'] },
  js.configs.recommended,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  prettierConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: {
      import: importPlugin,
      'react-hooks': reactHooksPlugin,
      'react-native': reactNativePlugin
    },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } }
    },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react/prop-types': 'off'
    }
  },
  {
    files: ['src/**', 'index.js'],
    ignores: SPEC_FILES,
    languageOptions: {
      globals: {
        ...reactNativePlugin.environments['react-native'].globals,
        AbortController: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
        WritableStream: 'readonly',
        atob: 'readonly',
        btoa: 'readonly',
        performance: 'readonly'
      }
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
            { target: './src/App.jsx', from: './src/services' },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
              target: `./src/${directory}`,
              from: './src',
              except: [directory, ...allowedDirectories].map(name => `./${name}`)
            }))
          ]
        }
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE }))
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE }))
      ],
      'react/jsx-no-literals': 'error'
    }
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...SPEC_FILES],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES] }
  },
  {
    files: ['*.config.{js,mjs}', '.prettierrc.js', 'scripts/**', 'bench/**', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node }
  },
  {
    files: ['dev/**', 'test/e2e/**', 'test/screenshots/**'],
    languageOptions: { globals: globals.browser }
  },
  {
    files: ['test/**', ...SPEC_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } }
  }
])
