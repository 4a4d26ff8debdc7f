import { zipSync } from 'fflate'

import { throwIfAborted } from '../../src/tools/errors'

export function createFakeArchiver({ disk }) {
  return {
    async zip({ sourcePaths, targetPath, onProgress, signal }) {
      throwIfAborted(signal)
      const entries = sourcePaths.map(path => [disk.stat(path).name, disk.read(path)])
      disk.write(targetPath, zipSync(Object.fromEntries(entries), { level: 0 }))
      onProgress?.(1)
    }
  }
}
