import { addEntries } from './sampleDiary/addEntries'
import { createLargeDiaryEntries } from './sampleDiary/largeDiary'
import { createSampleEntries } from './sampleDiary/sampleEntries'
import { createUnusualEntries } from './sampleDiary/unusualEntries'

// The values of the preview's `?scenario=`. `install(device)` runs on the first load only, and
// `launch(device)` on every load. The microphone is granted unless a scenario changes that.
export const SCENARIOS = {
  fresh: {
    install({ microphone }) {
      microphone.permission = 'undetermined'
    }
  },
  empty: {},
  sample: { install: device => addEntries(device, createSampleEntries()) },
  unusual: { install: device => addEntries(device, createUnusualEntries()) },
  large: { install: device => addEntries(device, createLargeDiaryEntries(10_000)) },
  'permission-denied': {
    install({ keyValues, microphone }) {
      microphone.permission = 'blocked'
      keyValues.set('persist:preferences', JSON.stringify({ isMicrophoneBlocked: 'true' }))
    }
  },
  'recorder-failed': {
    launch({ microphone }) {
      microphone.isAvailable = false
    }
  },
  silenced: {
    launch({ microphone }) {
      microphone.getDbfs = () => -160
    }
  },
  'low-storage': { launch: ({ disk }) => disk.setFreeBytes(32_000_000) },
  // Only the first attempt fails, so Retry opens the diary.
  'database-error': {
    launch({ database }) {
      const { requireAvailable } = database
      database.requireAvailable = () => {
        database.requireAvailable = requireAvailable
        throw new Error('Simulated failure to open the database')
      }
    }
  }
}
