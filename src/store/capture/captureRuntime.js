import pLimit from 'p-limit'

import { createEmitter } from '../../tools/emitter'

/** The state of the recording engine that cannot be serialised. Each store has one. */
export function createCaptureRuntime() {
  return {
    // Every start and stop of the meter or of a recording.
    captureQueue: pLimit(1),
    // Short steps that change both a finished recording's row and its file. Never await
    // `audioFileLock` in this queue.
    fileQueue: pLimit(1),
    // Remuxing and hashing, which can take minutes.
    workQueue: pLimit(1),
    levelEmitter: createEmitter(),
    isListening: false,
    isMeterRequested: false,
    // Set from before the row is inserted until it is finalised. See `createSession`.
    session: null
  }
}
