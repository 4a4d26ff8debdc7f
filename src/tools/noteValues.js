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

export function hasNoteChoices({ noiseType, room, loudness, effectTags }) {
  return Boolean(noiseType || room || loudness || effectTags.length > 0)
}

/** Whether the note has text or a choice, as opposed to only times. */
export function hasNoteContent(values) {
  return hasNoteChoices(values) || `${values.description}${values.effect}`.trim() !== ''
}
