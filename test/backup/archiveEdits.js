// Each function returns the bytes of an archive as another tool, or damage, would leave it.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'

import { listZipEntries } from '../../dev/fakes/zipBytes'

const LOCAL_HEADER_BYTES = 30

/** `editEntries` maps an object of bytes by path to another. The result is deflated. */
export const rewriteArchive = (archiveBytes, editEntries) =>
  zipSync(editEntries(unzipSync(archiveBytes)))

export const readManifest = archiveBytes =>
  JSON.parse(strFromU8(unzipSync(archiveBytes)['diary.json']))

export const replaceEntry = (archiveBytes, path, bytes) =>
  rewriteArchive(archiveBytes, entries => ({ ...entries, [path]: bytes }))

export function removeEntry(archiveBytes, path) {
  return rewriteArchive(archiveBytes, entries => {
    delete entries[path]
    return entries
  })
}

/** `mutateManifest` changes the parsed diary.json in place. */
export function editManifest(archiveBytes, mutateManifest) {
  const manifest = readManifest(archiveBytes)
  mutateManifest(manifest)
  return replaceEntry(archiveBytes, 'diary.json', strToU8(JSON.stringify(manifest)))
}

/** Inverts the first stored byte of an entry, so that its CRC no longer matches. */
export function corruptZipEntry(archiveBytes, path) {
  const { headerOffset } = listZipEntries(archiveBytes).find(entry => entry.path === path)
  const bytes = archiveBytes.slice()
  bytes[headerOffset + LOCAL_HEADER_BYTES + path.length] ^= 0xff
  return bytes
}
