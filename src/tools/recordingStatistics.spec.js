import { createRecordingStatistics } from './recordingStatistics'

const createSilence = durationMs => Array(durationMs / 100).fill(-160)

function accumulateSamples(dbfsValues) {
  const statistics = createRecordingStatistics()
  dbfsValues.forEach((dbfs, index) => statistics.addSample({ dbfs, elapsedMs: (index + 1) * 100 }))
  return statistics
}

it('reports the duration, the peak and the levels', () => {
  expect(accumulateSamples([-60, -12.4, -40]).getFields()).toEqual({
    durationMs: 300,
    peakLevel: 108,
    peakAmplitudeDbfs: -12.4,
    levelHistory: [60, 108, 80],
    silencedMs: 0
  })
})

it('has no peak before the first sample', () => {
  expect(accumulateSamples([]).getFields()).toMatchObject({
    peakLevel: null,
    peakAmplitudeDbfs: null
  })
})

it('keeps the peak after a sample that is not a number', () => {
  expect(accumulateSamples([-20, NaN]).getPeakLevel()).toBe(100)
})

it('is silenced from 3 s of digital silence', () => {
  expect(accumulateSamples([-50, ...createSilence(2900)]).isSilenced()).toBe(false)
  expect(accumulateSamples([-50, ...createSilence(3000)]).isSilenced()).toBe(true)
})

it('is no longer silenced once sound returns', () => {
  expect(accumulateSamples([...createSilence(4000), -90]).isSilenced()).toBe(false)
})

it('totals the whole of each silence of 3 s or more', () => {
  const samples = [...createSilence(4000), -50, ...createSilence(2900), -50, ...createSilence(3500)]
  expect(accumulateSamples(samples).getFields().silencedMs).toBe(7500)
})
