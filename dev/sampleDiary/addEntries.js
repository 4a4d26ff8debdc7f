import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'

import { migrateDatabase } from '../../src/store/db/migrations'
import { upsertNote } from '../../src/store/db/notesTable'
import { insertRecording } from '../../src/store/db/recordingsTable'
import { createDurationFields, createRecordingRow } from '../../src/store/recordings'
import { EMPTY_NOTE_VALUES } from '../../src/tools/noteValues'
import { createRecordingFileName } from '../../src/tools/recordingFileNames'
import { remuxAdtsToM4a } from '../../src/tools/remux'
import { createAdtsFile, createWavFile } from '../device/audioBytes'
import { DOCUMENT_DIRECTORY } from '../device/memoryDisk'
import { createFakeDb } from '../fakes/fakeDb'
import { createLevelHistory } from './scriptedLevels'

async function createRemuxedFile({ durationMs }) {
  const bytes = createAdtsFile({ durationMs })
  const chunks = []
  await remuxAdtsToM4a({
    source: { sizeBytes: bytes.length, readBytes: async (start, end) => bytes.slice(start, end) },
    appendBytes: async chunk => chunks.push(chunk)
  })
  return concatBytes(...chunks)
}

const AUDIO_FACTORIES = { AAC: createAdtsFile, M4A: createRemuxedFile, WAV: createWavFile }

async function computeSha256(bytes) {
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)))
}

async function addRecording({ db, disk }, { id, startedAt }, { bytes, ...fields }) {
  const { format = 'AAC', durationMs = 5000, peakLevel = 80 } = fields
  const audioBytes = bytes ?? (await AUDIO_FACTORIES[format]({ durationMs }))
  const fileName = createRecordingFileName({ startedAt, format })
  if (fields.status !== 'missingFile') disk.write(`${DOCUMENT_DIRECTORY}/${fileName}`, audioBytes)

  const row = createRecordingRow({
    ...createDurationFields({ startedAt }, durationMs),
    id,
    fileName,
    format,
    startedAt,
    peakLevel,
    peakAmplitudeDbfs: peakLevel - 120,
    levelHistory: createLevelHistory(peakLevel),
    fileSizeBytes: audioBytes.length,
    sha256: await computeSha256(audioBytes),
    status: 'saved',
    createdAt: startedAt,
    updatedAt: startedAt,
    ...fields
  })
  await insertRecording(db, row)
}

/**
 * Writes entries to the diary of `device`. An entry is `{ startedAt, id, recording, note }`, where
 * `recording` and `note` hold only the fields that differ from the defaults. Without `recording` it
 * is a written entry.
 */
export async function addEntries(device, entries) {
  const database = createFakeDb(device)
  await database.open()
  await migrateDatabase(database)
  await database.runTransaction(async db => {
    for (const { startedAt, id = `entry-${Date.parse(startedAt)}`, recording, note } of entries) {
      if (recording) await addRecording({ db, disk: device.disk }, { id, startedAt }, recording)
      if (!note) continue
      const writtenAt = note.noiseEnd ?? startedAt
      await upsertNote(db, {
        ...EMPTY_NOTE_VALUES,
        id: recording ? `${id}-note` : id,
        recordingId: recording ? id : null,
        noiseStart: recording ? null : startedAt,
        createdAt: writtenAt,
        updatedAt: writtenAt,
        ...note
      })
    }
  })
}
