// The rules of the Note sheet. Each error message is an i18next key.
import { z } from 'zod'

import { MAX_NOTE_TEXT_LENGTH, NOTE_CHOICES } from './noteChoices'
import { hasNoteContent } from './noteValues'
import { createTimestamp, getEpochMinute } from './timestamps'

const timestampSchema = z.iso.datetime({ offset: true })
const textSchema = z.string().max(MAX_NOTE_TEXT_LENGTH, 'note.errors.tooLong')

const noteValuesSchema = z.object({
  noiseStart: timestampSchema.nullable(),
  noiseEnd: timestampSchema.nullable(),
  isOngoing: z.boolean(),
  description: textSchema,
  effect: textSchema,
  noiseType: z.enum(NOTE_CHOICES.noiseType).nullable(),
  room: z.enum(NOTE_CHOICES.room).nullable(),
  loudness: z.enum(NOTE_CHOICES.loudness).nullable(),
  effectTags: z.array(z.enum(NOTE_CHOICES.effectTags))
})

const isLaterMinute = (first, second) => getEpochMinute(first) > getEpochMinute(second)

/**
 * Returns `{ field, message }`, or null. A time equal to its value in `initialValues` may be in the
 * future, because the phone's clock can be set back after it was stored.
 */
export function findNoteTimeError(values, initialValues = {}) {
  const now = createTimestamp()
  const futureField = ['noiseStart', 'noiseEnd'].find(
    field =>
      values[field] && values[field] !== initialValues[field] && isLaterMinute(values[field], now)
  )
  if (futureField) return { field: futureField, message: 'note.errors.future' }

  const { noiseStart, noiseEnd } = values
  const isReversed = noiseStart && noiseEnd && isLaterMinute(noiseStart, noiseEnd)
  return isReversed ? { field: 'noiseEnd', message: 'note.errors.endBeforeStart' } : null
}

function hasOwnTimes({ noiseStart, noiseEnd, isOngoing }, initialValues) {
  const hasMovedStart = getEpochMinute(noiseStart) !== getEpochMinute(initialValues.noiseStart)
  return hasMovedStart || noiseEnd !== null || isOngoing
}

/** An empty note on a recording is valid and removes the note. A new written entry cannot be empty. */
export function createNoteFormSchema({ initialValues, recording, isNewWrittenEntry }) {
  return noteValuesSchema.superRefine((values, context) => {
    const addIssue = ({ field, message }) =>
      context.addIssue({ code: 'custom', path: [field], message })

    // A cleared start falls back to the recording's, so the end must not precede that.
    const noiseStart = values.noiseStart ?? recording?.startedAt
    const timeError = findNoteTimeError({ ...values, noiseStart }, initialValues)
    if (timeError) addIssue(timeError)

    if (isNewWrittenEntry && !hasOwnTimes(values, initialValues) && !hasNoteContent(values)) {
      addIssue({ field: 'description', message: 'note.errors.empty' })
    }
  })
}
