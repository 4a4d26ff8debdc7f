/** Returns a function that maps each level to the held peak: the maximum of the latest samples. */
export function createPeakHold(sampleCount) {
  const recentLevels = []
  return level => {
    recentLevels.push(level)
    if (recentLevels.length > Math.max(1, sampleCount)) recentLevels.shift()
    return Math.max(...recentLevels)
  }
}
