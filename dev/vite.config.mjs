import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']
// Libraries ship their browser implementations as `.web.*` files. The app has none.
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS]
const define = { __DEV__: 'true', global: 'globalThis' }
// Some React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' }

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../assets',
  plugins: [react({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      transform: { define }
    }
  },
  build: { rolldownOptions: { moduleTypes } },
  server: { host: '127.0.0.1' }
})
