const WINDOW_SAMPLE_COUNT = 4410
const FULL_SCALE = 32768
const SILENCE_DBFS = -160

function findPeak(samples) {
  let minimum = 0
  let maximum = 0
  for (let index = 0; index < WINDOW_SAMPLE_COUNT; index++) {
    const sample = samples[index]
    if (sample > maximum) maximum = sample
    else if (sample < minimum) minimum = sample
  }
  return Math.max(maximum, -minimum)
}

function calculateRms(samples) {
  let sumOfSquares = 0
  for (let index = 0; index < WINDOW_SAMPLE_COUNT; index++) {
    const sample = samples[index]
    sumOfSquares += sample * sample
  }
  return Math.sqrt(sumOfSquares / WINDOW_SAMPLE_COUNT)
}

const STATISTICS = { peak: findPeak, rms: calculateRms }

/**
 * Measures 16-bit little-endian PCM that arrives in chunks of any length. `statistic` is 'peak' or
 * 'rms'. `onSample(dbfs)` fires once per 4410 samples, with -160 for digital silence.
 */
export function createPcmMeter({ statistic, onSample }) {
  const measureAmplitude = STATISTICS[statistic]
  if (!measureAmplitude) throw new RangeError(`statistic must be peak or rms, not ${statistic}`)

  // Two views of one window. Every platform that React Native supports is little-endian.
  const windowSamples = new Int16Array(WINDOW_SAMPLE_COUNT)
  const windowBytes = new Uint8Array(windowSamples.buffer)
  let filledByteCount = 0

  function pushBytes(bytes) {
    let offset = 0
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + windowBytes.length - filledByteCount)
      windowBytes.set(part, filledByteCount)
      offset += part.length
      filledByteCount += part.length
      if (filledByteCount === windowBytes.length) {
        filledByteCount = 0
        const dbfs = 20 * Math.log10(measureAmplitude(windowSamples) / FULL_SCALE)
        onSample(Math.max(SILENCE_DBFS, dbfs))
      }
    }
  }

  return { pushBytes }
}
