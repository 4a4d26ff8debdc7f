import { readFileSync } from 'node:fs'
import path from 'node:path'

export const resolveProjectPath = (...segments) => path.join(__dirname, '../..', ...segments)

export const readProjectText = relativePath =>
  readFileSync(resolveProjectPath(relativePath), 'utf8')

/** Returns the size and alpha channel that the IHDR chunk of a PNG file declares. */
export function readPngHeader(relativePath) {
  const bytes = readFileSync(resolveProjectPath(relativePath))
  const alphaColorTypeBit = 4
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: Boolean(bytes[25] & alphaColorTypeBit)
  }
}
