import { createLevelHistory } from './levelHistory'
import { calculateLevel } from './levels'

const DIGITAL_SILENCE_DBFS = -160
const MIN_SILENCE_MS = 3000

/** Accumulates the level samples of one recording, in constant memory. */
export function createRecordingStatistics() {
  const history = createLevelHistory()
  let durationMs = 0
  let peakDbfs = null
  let lastSoundMs = 0
  let endedSilencesMs = 0

  function getCurrentSilenceMs() {
    const silenceMs = durationMs - lastSoundMs
    return silenceMs >= MIN_SILENCE_MS ? silenceMs : 0
  }

  const getPeakLevel = () => (peakDbfs === null ? null : calculateLevel(peakDbfs))

  return {
    addSample({ dbfs, elapsedMs }) {
      if (dbfs > DIGITAL_SILENCE_DBFS) {
        endedSilencesMs += getCurrentSilenceMs()
        lastSoundMs = elapsedMs
      }
      durationMs = elapsedMs
      if (Number.isFinite(dbfs)) peakDbfs = Math.max(peakDbfs ?? dbfs, dbfs)
      history.addLevel(calculateLevel(dbfs))
    },

    getDurationMs: () => durationMs,
    getPeakLevel,

    /** Whether the last MIN_SILENCE_MS or more are digital silence. */
    isSilenced: () => getCurrentSilenceMs() > 0,

    /** Returns the fields of the recording's row. */
    getFields: () => ({
      durationMs: Math.round(durationMs),
      peakLevel: getPeakLevel(),
      peakAmplitudeDbfs: peakDbfs,
      levelHistory: history.getLevels(),
      silencedMs: Math.round(endedSilencesMs + getCurrentSilenceMs())
    })
  }
}
