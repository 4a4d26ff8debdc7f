const SAMPLES_PER_CYCLE = 160
const QUIET_SAMPLE_COUNT = 40

/** A fraction from 0 to 1 that looks random and depends only on `index`. */
export const getJitter = index => Math.abs(Math.sin(index * 12.9898) * 43758.5453) % 1

/** A quiet room, then music with a beat, repeating. `index` counts 100 ms windows. */
export function getScriptedDbfs(index) {
  const jitter = getJitter(index)
  if (index % SAMPLES_PER_CYCLE < QUIET_SAMPLE_COUNT) return -86 + jitter * 9
  return -60 + [24, 14, 5, 0, 2][index % 5] + jitter * 8
}

/** A level history whose maximum is `peakLevel`. */
export function createLevelHistory(peakLevel, sampleCount = 120) {
  return Array.from({ length: sampleCount }, (_, index) => {
    const dip = 14 + 11 * Math.sin(index / 9 + peakLevel) + 16 * getJitter(index + peakLevel)
    return index === Math.floor(sampleCount * 0.6)
      ? peakLevel
      : Math.max(0, Math.round(peakLevel - dip))
  })
}
