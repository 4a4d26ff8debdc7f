import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { MAX_NOTE_TEXT_LENGTH } from '../../../tools/noteChoices'
import { TextField } from '../../../ui'

const COUNTER_THRESHOLD = MAX_NOTE_TEXT_LENGTH * 0.9

/** Text over the limit is flagged and never cut, so the input has no `maxLength`. */
export function NoteTextField({ name }) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ name, rules: { deps: ['description'] } })
  // In code points, as zod counts them.
  const lengths = { length: [...field.value].length, limit: MAX_NOTE_TEXT_LENGTH }
  return (
    <TextField
      multiline
      ref={field.ref}
      label={t(`note.${name}`)}
      placeholder={t(`note.placeholders.${name}`)}
      value={field.value}
      counter={lengths.length >= COUNTER_THRESHOLD && t('note.counter', lengths)}
      error={fieldState.error && t(fieldState.error.message, lengths)}
      onChangeText={field.onChange}
    />
  )
}
