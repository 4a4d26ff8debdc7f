export { fromByteArray as encodeBase64 } from 'base64-js'

/** `atob` is native code in Hermes, which makes this faster than a decoder in JavaScript. */
export function decodeBase64(text) {
  const binary = atob(text)
  const byteCount = binary.length
  const bytes = new Uint8Array(byteCount)
  for (let index = 0; index < byteCount; index++) bytes[index] = binary.charCodeAt(index)
  return bytes
}
