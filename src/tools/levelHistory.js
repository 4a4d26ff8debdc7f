import { downsampleLevels } from './levels'

const MAX_HISTORY_LENGTH = 240

// Four buckets or more for each output value keep the spans of the output nearly equal.
const MAX_BUCKET_COUNT = MAX_HISTORY_LENGTH * 8

/** Reduces any number of levels to at most MAX_HISTORY_LENGTH maxima, in constant memory. */
export function createLevelHistory() {
  let buckets = []
  let levelsPerBucket = 1
  let levelCount = 0

  return {
    addLevel(level) {
      if (levelCount === MAX_BUCKET_COUNT * levelsPerBucket) {
        buckets = downsampleLevels(buckets, MAX_BUCKET_COUNT / 2)
        levelsPerBucket *= 2
      }
      const index = Math.floor(levelCount / levelsPerBucket)
      buckets[index] = Math.max(buckets[index] ?? 0, level)
      levelCount++
    },

    getLevels: () => [...downsampleLevels(buckets, MAX_HISTORY_LENGTH)]
  }
}
