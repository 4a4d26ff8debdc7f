// The schema of diary.json, which docs/backup.md describes. Backups outlive releases: a change that
// an earlier release would reject needs a new FORMAT_VERSION, and every version stays readable.
import { z } from 'zod'

import { MAX_NOTE_TEXT_LENGTH, NOTE_CHOICES } from '../../tools/noteChoices'
import { isRecordingFileName, parseRecordingFileName } from '../../tools/recordingFileNames'

export const FORMAT_NAME = 'earwitness-backup'
export const FORMAT_VERSION = 1

const isLevel = value => typeof value === 'number' && value >= 0 && value <= 120

const id = z.string().min(1).max(200)
const timestamp = z.iso.datetime({ offset: true })
const quantity = z.number().nonnegative()
const sha256 = z.string().regex(/^[0-9a-f]{64}$/)
const fileName = z.string().max(100).refine(isRecordingFileName)
const hour = z.int().min(0).max(23)
const noteText = z
  .string()
  .refine(text => text.length <= MAX_NOTE_TEXT_LENGTH || [...text].length <= MAX_NOTE_TEXT_LENGTH)

const recordingSchema = z
  .object({
    id,
    fileName,
    format: z.enum(['AAC', 'WAV', 'M4A']),
    targetFormat: z.literal('M4A').nullable(),
    sampleRate: z.int().positive(),
    channels: z.int().positive(),
    startedAt: timestamp,
    endedAt: timestamp.nullable(),
    durationMs: quantity,
    peakLevel: z.custom(isLevel).nullable(),
    peakAmplitudeDbfs: z.number().nullable(),
    // One check of the whole array. A schema for each of its 240 elements would dominate parsing.
    levelHistory: z.custom(levels => Array.isArray(levels) && levels.every(isLevel)),
    silencedMs: quantity,
    fileSizeBytes: quantity,
    sha256: sha256.nullable(),
    status: z.enum(['saved', 'interrupted', 'missingFile']),
    interruptionReason: z.string().max(100).nullable(),
    createdAt: timestamp,
    updatedAt: timestamp
  })
  .refine(recording => parseRecordingFileName(recording.fileName)?.format === recording.format, {
    path: ['format']
  })

const noteSchema = z
  .object({
    id,
    recordingId: id.nullable(),
    noiseStart: timestamp.nullable(),
    noiseEnd: timestamp.nullable(),
    isOngoing: z.boolean(),
    description: noteText,
    effect: noteText,
    noiseType: z.enum(NOTE_CHOICES.noiseType).nullable(),
    room: z.enum(NOTE_CHOICES.room).nullable(),
    loudness: z.enum(NOTE_CHOICES.loudness).nullable(),
    effectTags: z.array(z.enum(NOTE_CHOICES.effectTags)),
    createdAt: timestamp,
    updatedAt: timestamp
  })
  .refine(note => note.recordingId !== null || note.noiseStart !== null, { path: ['noiseStart'] })

const defineSetting = (key, shape) =>
  z.object({ key: z.literal(key), value: z.object(shape), updatedAt: timestamp })

const settingSchema = z.discriminatedUnion('key', [
  defineSetting('nightHours', { nightStartHour: hour, nightEndHour: hour }),
  defineSetting('userDetails', {
    name: z.string(),
    address: z.string(),
    contact: z.string(),
    noiseSource: z.string(),
    caseReference: z.string(),
    recipient: z.string()
  })
])

const UNIQUE_FIELDS = [
  ['settings', 'key'],
  ['recordings', 'id'],
  ['recordings', 'fileName'],
  ['notes', 'id'],
  ['notes', 'recordingId'],
  ['files', 'fileName']
]

function checkRelations(manifest, context) {
  const addIssue = (message, path) => context.addIssue({ code: 'custom', message, path })

  for (const [section, field] of UNIQUE_FIELDS) {
    const seenValues = new Set()
    manifest[section].forEach(({ [field]: value }, index) => {
      if (value !== null && seenValues.has(value)) addIssue('Duplicate', [section, index, field])
      seenValues.add(value)
    })
  }

  const recordingIds = new Set(manifest.recordings.map(recording => recording.id))
  manifest.notes.forEach((note, index) => {
    // Recordings and written entries share one id space in the diaryEntries view.
    if (note.recordingId === null && recordingIds.has(note.id)) {
      addIssue('Duplicate', ['notes', index, 'id'])
    }
    if (note.recordingId !== null && !recordingIds.has(note.recordingId)) {
      addIssue('No such recording', ['notes', index, 'recordingId'])
    }
  })
}

export const manifestSchema = z
  .object({
    format: z.literal(FORMAT_NAME),
    version: z.literal(FORMAT_VERSION),
    createdAt: timestamp,
    settings: z.array(settingSchema),
    recordings: z.array(recordingSchema),
    notes: z.array(noteSchema),
    files: z.array(z.object({ fileName, sizeBytes: quantity, sha256 }))
  })
  .superRefine(checkRelations)
