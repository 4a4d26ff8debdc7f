import fc from 'fast-check'

import { NOTE_CHOICES } from '../../src/tools/noteChoices'
import { createRecordingFileName } from '../../src/tools/recordingFileNames'
import { MINUTE_MS, createTimestamp } from '../../src/tools/timestamps'
import { backUp, createArchive, createPhone, restoreArchive, snapshotDiary } from './backupHarness'
import { buildRecording } from './diaryRows'

const PROPERTY_OPTIONS = { seed: 6, numRuns: 25 }

const createOptionalArbitrary = arbitrary => fc.option(arbitrary, { freq: 3 })
const createChoiceArbitrary = field =>
  createOptionalArbitrary(fc.constantFrom(...NOTE_CHOICES[field]))
// SQLite bindings end a string at U+0000, which no keyboard types.
const text = fc.string({ unit: 'binary', maxLength: 40 }).map(value => value.replaceAll('\0', ''))
const hour = fc.integer({ min: 0, max: 23 })

const createTimestampArbitrary = epochMs =>
  fc
    .tuple(epochMs, fc.constantFrom(0, 60, -210, 345, 840))
    .map(([value, offsetMinutes]) => createTimestamp(value, offsetMinutes * MINUTE_MS))
const timestamp = createTimestampArbitrary(
  fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) })
)

// Few start times and few contents, so that file names and hashes collide.
const recordingFields = fc.record({
  startedAt: createTimestampArbitrary(fc.constantFrom(Date.UTC(2027, 9, 31), Date.UTC(2027, 0))),
  format: fc.constantFrom('AAC', 'WAV', 'M4A'),
  audio: createOptionalArbitrary(
    fc.oneof(fc.constant(new Uint8Array(8)), fc.uint8Array({ maxLength: 200 }))
  ),
  endedAt: createOptionalArbitrary(timestamp),
  peakLevel: createOptionalArbitrary(fc.integer({ min: 0, max: 120 })),
  peakAmplitudeDbfs: createOptionalArbitrary(fc.double({ min: -160, max: -0.001, noNaN: true })),
  levelHistory: fc.array(fc.integer({ min: 0, max: 120 })),
  silencedMs: fc.nat(),
  interruptionReason: createOptionalArbitrary(fc.constantFrom('call', 'storageFull')),
  updatedAt: timestamp
})

const noteFields = fc.record({
  noiseStart: createOptionalArbitrary(timestamp),
  noiseEnd: createOptionalArbitrary(timestamp),
  isOngoing: fc.boolean(),
  description: text,
  effect: text,
  noiseType: createChoiceArbitrary('noiseType'),
  room: createChoiceArbitrary('room'),
  loudness: createChoiceArbitrary('loudness'),
  effectTags: fc.subarray(NOTE_CHOICES.effectTags),
  createdAt: timestamp,
  updatedAt: timestamp
})

const USER_DETAIL_KEYS = ['name', 'address', 'contact', 'noiseSource', 'caseReference', 'recipient']
const createSettingArbitrary = (key, shape) =>
  createOptionalArbitrary(
    fc.record({ key: fc.constant(key), value: fc.record(shape), updatedAt: timestamp })
  )
const settings = fc.tuple(
  createSettingArbitrary('nightHours', { nightStartHour: hour, nightEndHour: hour }),
  createSettingArbitrary(
    'userDetails',
    Object.fromEntries(USER_DETAIL_KEYS.map(key => [key, text]))
  )
)

function assembleDiary([entries, settingRows]) {
  const diary = { recordings: [], notes: [], settings: settingRows.filter(Boolean) }
  for (const [index, { idPrefix, recording, note }] of entries.entries()) {
    const recordingId = recording && `${idPrefix}-recording-${index}`
    if (recording) {
      const fileName = createRecordingFileName({ ...recording, sequenceNumber: index + 1 })
      const row = buildRecording(index, { ...recording, id: recordingId, fileName })
      if (row.audio && row.interruptionReason) row.status = 'interrupted'
      diary.recordings.push(row)
    }
    if (note) {
      const noiseStart = note.noiseStart ?? (recording ? null : note.createdAt)
      diary.notes.push({ ...note, id: `${idPrefix}-note-${index}`, recordingId, noiseStart })
    }
  }
  return diary
}

const entry = fc.record({
  idPrefix: fc.constantFrom('a', 'b'),
  recording: createOptionalArbitrary(recordingFields),
  note: createOptionalArbitrary(noteFields)
})
const diary = fc.tuple(fc.array(entry, { maxLength: 8 }), settings).map(assembleDiary)

describe('a backup, restored', () => {
  it('reproduces every row and byte on an empty install', async () => {
    const property = fc.asyncProperty(diary, async sourceDiary => {
      const source = await createPhone(sourceDiary)
      const archive = await backUp(source)
      const target = await createPhone()
      expect(await restoreArchive(target, archive)).toMatchObject({ status: 'done' })
      expect(snapshotDiary(target)).toEqual(snapshotDiary(source))
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })

  it('keeps every row and file of another diary', async () => {
    const property = fc.asyncProperty(diary, diary, async (sourceDiary, targetDiary) => {
      const archive = await createArchive(sourceDiary)
      const target = await createPhone(targetDiary)
      const before = snapshotDiary(target)
      expect(await restoreArchive(target, archive)).toMatchObject({ status: 'done' })

      const after = snapshotDiary(target)
      const listIds = ({ recordings, notes }) => [...recordings, ...notes].map(row => row.id)
      expect(listIds(after)).toEqual(expect.arrayContaining(listIds(before)))
      expect(after.files).toMatchObject(before.files)
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })

  it('changes nothing the second time', async () => {
    const property = fc.asyncProperty(diary, diary, async (sourceDiary, targetDiary) => {
      const archive = await createArchive(sourceDiary)
      const target = await createPhone(targetDiary)
      await restoreArchive(target, archive)
      const afterFirstRestore = snapshotDiary(target)
      expect(await restoreArchive(target, archive)).toMatchObject({ status: 'done' })
      expect(snapshotDiary(target)).toEqual(afterFirstRestore)
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })
})
