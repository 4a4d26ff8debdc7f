import { screen } from '@testing-library/react-native'

import { getControl, pressControls, renderApp } from '../../../test/support/renderApp'

// Three Fridays from 22:00 to 02:00.
const ENTRIES = [
  ['01', '02'],
  ['08', '09'],
  ['15', '16']
].map(([friday, saturday]) => ({
  startedAt: `2027-01-${friday}T22:00:00.000+00:00`,
  note: { noiseType: 'music', noiseEnd: `2027-01-${saturday}T02:00:00.000+00:00` }
}))

async function openPatterns() {
  await renderApp({ entries: ENTRIES })
  await pressControls('Calendar', /^Patterns/)
}

it('shows the figures of the month', async () => {
  await openPatterns()

  for (const figure of ['6 of 18', '12 h', '9 h', '4 h']) {
    expect(screen.getByText(figure)).toBeOnTheScreen()
  }
})

it('names the likely hours', async () => {
  await openPatterns()

  expect(screen.getByText('Most often Friday 22:00 to Saturday 02:00')).toBeOnTheScreen()
})

it('does not name likely hours for a period with two nights', async () => {
  await openPatterns()

  await pressControls('14 days')

  expect(screen.queryByText(/^Most often/)).toBeNull()
})

it('gives each row of the chart a text equivalent', async () => {
  await openPatterns()

  expect(screen.getByLabelText('Friday: 6 h, 22:00 to 00:00')).toBeOnTheScreen()
  expect(screen.getByLabelText('Monday: no noise')).toBeOnTheScreen()
})

it('exports the chosen period', async () => {
  await openPatterns()

  await pressControls('14 days', 'Export this period')

  expect(getControl('From, Tue 5 Jan 2027')).toBeOnTheScreen()
})
