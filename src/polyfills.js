// Globals that Hermes lacks. Libraries read them while loading, so index.js imports this first.

// crypto.getRandomValues, for nanoid.
import 'react-native-get-random-values'

import { TextDecoder } from '@exodus/bytes/encoding-lite.js'
import { WritableStream } from 'web-streams-polyfill'

// For pdfkit and mediabunny.
globalThis.TextDecoder = TextDecoder
// For mediabunny's StreamTarget.
globalThis.WritableStream = WritableStream
