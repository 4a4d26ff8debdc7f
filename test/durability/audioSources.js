import { remuxAdtsToM4a } from '../../src/tools/remux'

export const joinBytes = (...parts) => new Uint8Array(Buffer.concat(parts))

export function createSource(bytes) {
  return { sizeBytes: bytes.length, readBytes: async (start, end) => bytes.slice(start, end) }
}

/** Resolves to the bytes of the M4A file. */
export async function remuxBytes(adtsBytes, options) {
  const chunks = []
  await remuxAdtsToM4a({
    source: createSource(adtsBytes),
    appendBytes: async bytes => chunks.push(bytes),
    ...options
  })
  return joinBytes(...chunks)
}
