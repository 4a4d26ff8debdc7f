import { startOfDay } from 'date-fns'

import { MINUTE_MS, createTimestamp } from '../../src/tools/timestamps'

const LONG_TEXT = 'The bass came through the ceiling and the glasses rattled on the shelf. '.repeat(
  27
)

const ENTRIES = [
  { recording: { format: 'WAV', peakLevel: 104 } },
  {
    recording: {
      status: 'interrupted',
      interruptionReason: 'call',
      silencedMs: 12_000,
      durationMs: 45_000
    },
    note: { noiseType: 'dog', description: 'Barking until the phone rang' }
  },
  { recording: { status: 'missingFile' }, note: { description: 'Drilling next door' } },
  {
    recording: { peakLevel: 45 },
    note: {
      description: `Long note. ${LONG_TEXT}`,
      effect: 'Unbroken'.repeat(40),
      effectTags: ['stressed', 'headache']
    }
  },
  { note: { noiseType: 'alarm', room: 'bedroom', isOngoing: true } }
]

/** One entry of today in each state that the sample diary lacks. */
export function createUnusualEntries() {
  const midnightMs = startOfDay(Date.now()).getTime()
  return ENTRIES.map((entry, index) => ({
    ...entry,
    startedAt: createTimestamp(midnightMs + index * MINUTE_MS)
  }))
}
