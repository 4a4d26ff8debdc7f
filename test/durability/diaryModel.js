import { createHash } from 'node:crypto'

import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import { readAudioDurationMs } from '../../src/tools/audioDuration'
import { createSource } from './audioSources'

const WINDOW_MS = 100
// Half an AAC frame, rounded up.
const TOLERANCE_MS = 12

const getStem = fileName => fileName.replace(/\.\w+$/, '')

/**
 * What the diary must contain. It learns of audio from the simulated device, not from the app,
 * and of notes and deletions from the test.
 */
export function createDiaryModel(phone) {
  const { microphone, disk } = phone.device
  // For each capture: `{ stem, durationMs, isDeleted }`. `isDeleted` is null if either is acceptable.
  const captures = new Map()
  // For each note's key, the descriptions that it may have. null stands for no note.
  const notes = new Map()

  // A capture appends to its file once for each window.
  const { append } = disk
  disk.append = (path, bytes) => {
    append(path, bytes)
    const { capture } = microphone
    if (path !== `${DOCUMENT_DIRECTORY}/${capture?.fileName}`) return
    if (!captures.has(capture)) {
      captures.set(capture, { stem: getStem(capture.fileName), durationMs: 0, isDeleted: false })
    }
    captures.get(capture).durationMs += WINDOW_MS
  }

  const findCapture = ({ fileName }) =>
    [...captures.values()].findLast(capture => capture.stem === getStem(fileName))

  async function expectIntactAudio(recording) {
    const bytes = phone.readFile(recording.fileName)
    const durationMs = await readAudioDurationMs(createSource(bytes))
    expect(Math.abs(durationMs - findCapture(recording).durationMs)).toBeLessThan(TOLERANCE_MS)
    expect(recording).toMatchObject({
      durationMs,
      fileSizeBytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
      targetFormat: null,
      status: recording.interruptionReason ? 'interrupted' : 'saved'
    })
  }

  function expectEveryCapture(recordings) {
    for (const capture of captures.values()) {
      const rowCount = recordings.filter(recording => findCapture(recording) === capture).length
      const isBorderline = capture.durationMs === 1000 || capture.isDeleted === null
      if (isBorderline) expect(rowCount).toBeLessThanOrEqual(1)
      else expect(rowCount).toBe(capture.durationMs > 1000 && !capture.isDeleted ? 1 : 0)
    }
  }

  function expectEveryNote() {
    const descriptions = phone.listNotes().map(note => note.description)
    const unexpected = new Set(descriptions)
    for (const acceptable of notes.values()) {
      const stored = descriptions.find(description => acceptable.includes(description)) ?? null
      expect(acceptable).toContain(stored)
      unexpected.delete(stored)
    }
    expect([...unexpected]).toEqual([])
  }

  return {
    /** `isConfirmed` is whether the app reported success. Without it, the earlier note may remain. */
    noteSaved(recordingId, description, isConfirmed) {
      const earlier = isConfirmed ? [] : (notes.get(recordingId) ?? [null])
      notes.set(recordingId, [...earlier, description])
    },

    recordingDeleted(recording, isConfirmed) {
      findCapture(recording).isDeleted = isConfirmed ? true : null
      const earlier = isConfirmed ? [] : (notes.get(recording.id) ?? [])
      notes.set(recording.id, [...earlier, null])
    },

    /** Asserts the invariants. No recording may be in progress. */
    async expectConsistentDiary() {
      const recordings = phone.listRecordings()
      // A deletion that is cut short between the file and the row leaves the row.
      const keptRecordings = recordings.filter(
        row => !(row.status === 'missingFile' && findCapture(row)?.isDeleted === null)
      )

      expect(recordings.filter(row => row.status === 'recording')).toEqual([])
      expect(phone.listFileNames()).toEqual(keptRecordings.map(row => row.fileName).sort())
      expect(disk.listFilePaths(`${CACHE_DIRECTORY}/remux`)).toEqual([])
      expectEveryCapture(recordings)
      for (const recording of keptRecordings) await expectIntactAudio(recording)
      expectEveryNote()
    }
  }
}
