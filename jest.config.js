const nativePreset = require('@react-native/jest-preset/jest-preset')

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@exodus',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'immer',
  'pdfkit',
  'fontkit',
  'linebreak',
  'restructure',
  'png-js',
  'unicode-properties',
  'unicode-trie',
  'dfa',
  'brotli',
  'fflate',
  'mediabunny',
  'nanoid'
]

// Specs of modules that must load without React Native. They run once, in plain Node.
const NODE_SPEC_DIRECTORIES = ['src/tools', 'src/export', 'src/i18n', 'test/nativeProjects']

const sharedConfig = {
  transform: {
    '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
    '\\.(png|ttf)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js')
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  testEnvironment: '<rootDir>/test/support/environment.js',
  // Selects the builds of libraries that the phone gets.
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] }
}

function createPlatformProject(platform) {
  return {
    ...nativePreset,
    ...sharedConfig,
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [...nativePreset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPlatform.js'],
    testMatch: ['<rootDir>/{src,test}/**/*.spec.{js,jsx}'],
    testPathIgnorePatterns: NODE_SPEC_DIRECTORIES.map(directory => `<rootDir>/${directory}/`)
  }
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: NODE_SPEC_DIRECTORIES.map(directory => `<rootDir>/${directory}/**/*.spec.js`)
    },
    createPlatformProject('ios'),
    createPlatformProject('android')
  ]
}
