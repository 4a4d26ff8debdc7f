import { createPeakHold } from './peakHold'

it('holds a peak for sampleCount samples', () => {
  const holdPeak = createPeakHold(3)

  expect([40, 90, 50, 45, 42].map(holdPeak)).toEqual([40, 90, 90, 90, 50])
})
