/**
 * Removal is recursive, so an empty or relative file name would remove a whole directory. Throws
 * for such a `path`, and for one of `rootDirectories`.
 */
export function requireRemovablePath(path, rootDirectories) {
  const name = path.split('/').pop()
  if (['', '.', '..'].includes(name) || rootDirectories.includes(path)) {
    throw new RangeError(`path must name an entry below a root directory: ${path}`)
  }
}
