import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

const EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']
// Libraries ship their browser implementations as `.web.*` files. The app has none.
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS]
const define = { __DEV__: 'true', global: 'globalThis' }

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../assets',
  plugins: [react({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      transform: { define }
    }
  },
  server: { host: '127.0.0.1' }
})
