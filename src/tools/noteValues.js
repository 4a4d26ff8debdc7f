import { getEpochMinute } from './timestamps'

// A note's values are the fields that the user edits.
export const EMPTY_NOTE_VALUES = {
  noiseStart: null,
  noiseEnd: null,
  isOngoing: false,
  description: '',
  effect: '',
  noiseType: null,
  room: null,
  loudness: null,
  effectTags: []
}

function hasNoteChoices({ noiseType, room, loudness, effectTags }) {
  return Boolean(noiseType || room || loudness || effectTags.length > 0)
}

/** Whether the note has text or a choice, as opposed to only times. */
export function hasNoteContent(values) {
  return hasNoteChoices(values) || `${values.description}${values.effect}`.trim() !== ''
}

export function pickNoteChoices({ noiseType, room, loudness, effectTags }) {
  return { noiseType, room, loudness, effectTags }
}

/** The time at which `recording` ended, or null if there is none or it is still in progress. */
export function getRecordingEnd(recording) {
  return recording && recording.status !== 'recording' ? recording.endedAt : null
}

/** The values that the Note sheet opens with. `defaultStart` applies when there is no recording. */
export function getInitialNoteValues({ note, recording, defaultStart }) {
  const { noiseStart, noiseEnd, isOngoing, description, effect } = note ?? EMPTY_NOTE_VALUES
  return {
    ...pickNoteChoices(note ?? EMPTY_NOTE_VALUES),
    noiseStart: noiseStart ?? recording?.startedAt ?? defaultStart,
    noiseEnd: noiseEnd ?? (isOngoing ? null : getRecordingEnd(recording)),
    isOngoing,
    description,
    effect
  }
}

/** Whether `note` was changed after the minute in which it was written. */
export function wasNoteEdited({ createdAt, updatedAt }) {
  return getEpochMinute(updatedAt) !== getEpochMinute(createdAt)
}
