import { addDays, startOfDay } from 'date-fns'

import { MINUTE_MS, addElapsedMs, createTimestamp } from '../../src/tools/timestamps'
import { getJitter } from './scriptedLevels'

const SAMPLE_DAY_COUNT = 35

// `weekday` counts from Sunday. `noiseMinutes` is when the noise started and stopped, relative to
// the entry. An incident without `format` is a written entry.
const WEEKLY_INCIDENTS = [
  {
    weekday: 2,
    hour: 19,
    format: 'M4A',
    noiseMinutes: [-20, 45],
    note: {
      noiseType: 'banging',
      room: 'livingRoom',
      loudness: 'drownsOutTalking',
      description: 'Hammering on the party wall, in bursts.'
    }
  },
  {
    weekday: 5,
    hour: 23,
    format: 'M4A',
    noiseMinutes: [-25, 70],
    note: {
      noiseType: 'music',
      room: 'wholeHome',
      loudness: 'drownsOutTalking',
      effectTags: ['couldNotSleep'],
      description: 'Party in the flat above. Stamping in time to the music.',
      effect: 'Headache all the next morning.'
    }
  },
  {
    weekday: 6,
    hour: 0,
    format: 'AAC',
    noiseMinutes: [-5, 60],
    note: {
      noiseType: 'music',
      room: 'bedroom',
      loudness: 'louderThanTv',
      effectTags: ['couldNotSleep'],
      description: 'Music started again, bass through the ceiling with no break between songs.',
      effect: 'Moved to the sofa.'
    }
  },
  {
    weekday: 6,
    hour: 2,
    format: 'M4A',
    noiseMinutes: [-45, 35],
    note: {
      noiseType: 'shouting',
      room: 'bedroom',
      loudness: 'louderThanTv',
      effectTags: ['wokeMeUp'],
      description: 'Bass and shouting from the flat above. The wardrobe door rattled.',
      effect: 'Could not get back to sleep before an early shift.'
    }
  },
  {
    weekday: 6,
    hour: 6,
    noiseMinutes: [0, 20],
    note: {
      noiseType: 'banging',
      room: 'bedroom',
      loudness: 'noticeable',
      effectTags: ['wokeMeUp'],
      description: 'Furniture dragged across the floor.'
    }
  }
]

function createEntry({ format, noiseMinutes, note }, startedAtMs, jitter) {
  const startedAt = createTimestamp(startedAtMs)
  const [noiseStart, noiseEnd] = noiseMinutes.map(minutes =>
    addElapsedMs(startedAt, minutes * MINUTE_MS)
  )
  const recording = format && {
    format,
    durationMs: Math.round(30 + jitter * 60) * 1000,
    peakLevel: Math.round(72 + jitter * 24)
  }
  return { startedAt, recording, note: { ...note, noiseStart, noiseEnd } }
}

/** Five weeks of a weekend nuisance up to now, with an entry today. */
export function createSampleEntries() {
  const today = startOfDay(Date.now())
  const entries = []
  for (let dayOffset = -SAMPLE_DAY_COUNT; dayOffset < 0; dayOffset++) {
    const day = addDays(today, dayOffset)
    for (const incident of WEEKLY_INCIDENTS.filter(({ weekday }) => weekday === day.getDay())) {
      const jitter = getJitter(entries.length + 1)
      const startedAtMs = day.setHours(incident.hour, 5 + jitter * 30, jitter * 59)
      entries.push(createEntry(incident, startedAtMs, jitter))
    }
  }

  const latestIncident = { ...WEEKLY_INCIDENTS[3], noiseMinutes: [-45, 2] }
  const latestStartMs = Math.max(today.getTime(), Date.now() - 60 * MINUTE_MS)
  const pastEntries = entries.filter(({ note }) => Date.parse(note.noiseEnd) < latestStartMs)
  return [...pastEntries, createEntry(latestIncident, latestStartMs, 0.8)]
}
