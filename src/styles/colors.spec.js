import { darkColors } from './darkColors'
import { getLevelColor } from './levelColors'
import { lightColors } from './lightColors'

function parseChannels(color) {
  if (color.startsWith('#')) return color.match(/\w\w/g).map(hex => Number.parseInt(hex, 16))
  return color.match(/\d+/g).map(Number)
}

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color)
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'error'].flatMap(foreground =>
    ['background', 'surface', 'raisedSurface', 'primaryContainer', 'errorContainer'].map(
      background => [foreground, background]
    )
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer']
]

describe.each([
  ['light', lightColors],
  ['dark', darkColors]
])('the %s colours', (name, colors) => {
  it.each(TEXT_PAIRS)('give %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})

it('runs the level scale from green through yellow to red', () => {
  expect([0, 60, 120].map(getLevelColor).map(parseChannels)).toEqual(
    ['#35C77B', '#F5CE3E', '#F2483F'].map(parseChannels)
  )
})

it('gives the level name a contrast of at least 4.5 at every level', () => {
  const contrasts = Array.from({ length: 121 }, (_, level) =>
    getContrast(getLevelColor(level), darkColors.surface)
  )

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
})
