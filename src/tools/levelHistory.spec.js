import { createLevelHistory } from './levelHistory'

function reduceLevels(levelCount, getLevel) {
  const history = createLevelHistory()
  for (let index = 0; index < levelCount; index++) history.addLevel(getLevel(index))
  return history.getLevels()
}

it('keeps every level of a short recording', () => {
  expect(reduceLevels(3, index => index * 10)).toEqual([0, 10, 20])
})

it.each([241, 1920, 1921, 360_000])('reduces %i levels to 240', levelCount => {
  expect(reduceLevels(levelCount, () => 50)).toEqual(Array(240).fill(50))
})

it.each([0, 0.25, 0.5, 0.999])('keeps a single peak at fraction %f of 10 hours', fraction => {
  const peakIndex = Math.floor(360_000 * fraction)
  const levels = reduceLevels(360_000, index => (index === peakIndex ? 110 : 30))
  expect(Math.abs(levels.indexOf(110) - fraction * 240)).toBeLessThanOrEqual(1)
})
