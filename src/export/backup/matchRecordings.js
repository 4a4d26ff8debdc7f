// Remuxing changes a recording's duration by less than this.
const REMUX_TOLERANCE_MS = 100

const getRemuxedFileName = fileName => fileName.replace(/\.aac$/, '.m4a')

/** The file names that a recording has now or will have after remuxing. */
export const listClaimedFileNames = ({ fileName, targetFormat }) =>
  targetFormat ? [fileName, getRemuxedFileName(fileName)] : [fileName]

// In order of precedence. A rule matches two recordings that have the same non-null key.
const MATCH_RULES = [
  { getKey: recording => recording.id },
  // Two recordings of digital silence can have the same bytes, so the same name is tried first.
  { getKey: ({ sha256, fileName }) => sha256 && `${sha256} ${fileName}` },
  { getKey: recording => recording.sha256 },
  // One side was remuxed, which changed its hash.
  {
    getKey: recording => listClaimedFileNames(recording).at(-1),
    isMatch: (first, second) =>
      first.format !== second.format &&
      Math.abs(first.durationMs - second.durationMs) < REMUX_TOLERANCE_MS
  }
]

function groupByKey(recordings, getKey) {
  const groups = new Map()
  for (const recording of recordings) {
    const key = getKey(recording)
    if (key === null) continue
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(recording)
  }
  return groups
}

/** Returns a Map from a backup recording's id to its local recording. Matches are one to one. */
export function matchRecordings(backupRecordings, localRecordings) {
  const matches = new Map()
  const unmatchedLocals = new Set(localRecordings)

  for (const { getKey, isMatch = () => true } of MATCH_RULES) {
    const localGroups = groupByKey(unmatchedLocals, getKey)
    for (const recording of backupRecordings) {
      if (matches.has(recording.id)) continue
      const local = localGroups.get(getKey(recording))?.pop()
      if (!local || !isMatch(recording, local)) continue
      matches.set(recording.id, local)
      unmatchedLocals.delete(local)
    }
  }
  return matches
}
