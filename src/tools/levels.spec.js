import { calculateLevel, downsampleLevels, getLevelBand } from './levels'

it.each([
  [-160, 0],
  [-Infinity, 0],
  [NaN, 0],
  [-120, 0],
  [-35.4, 85],
  [0, 120],
  [3, 120]
])('maps %d dBFS to level %d', (dbfs, expectedLevel) => {
  expect(calculateLevel(dbfs)).toBe(expectedLevel)
})

it.each([
  ['veryQuiet', 0, 29],
  ['quiet', 30, 49],
  ['moderate', 50, 69],
  ['loud', 70, 84],
  ['veryLoud', 85, 99],
  ['extremelyLoud', 100, 120]
])('names the band %s from %d to %d', (band, firstLevel, lastLevel) => {
  expect([getLevelBand(firstLevel), getLevelBand(lastLevel)]).toEqual([band, band])
})

it('takes the band from the rounded level', () => {
  expect(getLevelBand(84.5)).toBe('veryLoud')
})

it('keeps the maximum of each span when downsampling', () => {
  expect(downsampleLevels([1, 9, 2, 3, 7, 4, 5], 3)).toEqual([9, 3, 7])
})
