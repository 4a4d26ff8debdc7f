export const MAX_LEVEL = 120

const LEVEL_BANDS = [
  { band: 'extremelyLoud', minimumLevel: 100 },
  { band: 'veryLoud', minimumLevel: 85 },
  { band: 'loud', minimumLevel: 70 },
  { band: 'moderate', minimumLevel: 50 },
  { band: 'quiet', minimumLevel: 30 }
]

/** Maps dBFS to an integer from 0 to 120. NaN maps to 0. */
export function calculateLevel(dbfs) {
  if (Number.isNaN(dbfs)) return 0
  return Math.round(Math.min(MAX_LEVEL, Math.max(0, dbfs + MAX_LEVEL)))
}

export function getLevelBand(level) {
  const roundedLevel = Math.round(level)
  return LEVEL_BANDS.find(({ minimumLevel }) => roundedLevel >= minimumLevel)?.band ?? 'veryQuiet'
}

/** Reduces `levels` to at most `maximumCount` maxima over equal spans. */
export function downsampleLevels(levels, maximumCount) {
  if (levels.length <= maximumCount) return levels
  return Array.from({ length: maximumCount }, (_, index) => {
    const start = Math.floor((index * levels.length) / maximumCount)
    const end = Math.floor(((index + 1) * levels.length) / maximumCount)
    return Math.max(...levels.slice(start, end))
  })
}
