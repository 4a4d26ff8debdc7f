import { useFormContext, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { formatTimeSpan } from '../../../i18n/formatters'
import { getRecordingEnd } from '../../../tools/noteValues'
import {
  HOUR_MS,
  MINUTE_MS,
  addElapsedMs,
  fromPickerDate,
  toPickerDate
} from '../../../tools/timestamps'
import {
  Chip,
  ChipRow,
  Columns,
  FieldError,
  PickerField,
  useDatePicker,
  useFormatters
} from '../../../ui'

const START_SHIFTS_MS = [15 * MINUTE_MS, HOUR_MS]

/** `recording` is absent for a written entry, whose start cannot be cleared. */
export function NoteTimeFields({ recording }) {
  const { t } = useTranslation()
  const { formatDayAndTime } = useFormatters()
  const { pickDate, datePickerDialog } = useDatePicker()
  const {
    setValue,
    trigger,
    formState: { defaultValues }
  } = useFormContext()
  const { errors } = useFormState()
  const [noiseStart, noiseEnd, isOngoing] = useWatch({
    name: ['noiseStart', 'noiseEnd', 'isOngoing']
  })
  const effectiveStart = noiseStart ?? recording?.startedAt ?? defaultValues.noiseStart
  const error = errors.noiseStart ?? errors.noiseEnd

  function setTimes(changes) {
    for (const [field, value] of Object.entries(changes)) setValue(field, value)
    trigger()
  }

  async function pickTime(field, reference, otherChanges) {
    const date = await pickDate({
      title: t(`note.${field}`),
      mode: 'datetime',
      value: toPickerDate(reference)
    })
    if (date) setTimes({ [field]: fromPickerDate(date, reference), ...otherChanges })
  }

  function getUnsetEndText() {
    if (isOngoing) return t('note.notYet')
    return t(recording?.status === 'recording' ? 'note.followsRecording' : 'note.notSet')
  }

  return (
    <>
      <Columns>
        <PickerField
          label={t('note.noiseStart')}
          text={noiseStart ? formatDayAndTime(noiseStart) : t('note.notSet')}
          isUnset={!noiseStart}
          isInvalid={Boolean(errors.noiseStart)}
          clearLabel={t('note.clearStart')}
          onClear={recording && noiseStart ? () => setTimes({ noiseStart: null }) : undefined}
          onPress={() => pickTime('noiseStart', effectiveStart)}
        />
        <PickerField
          label={t('note.noiseEnd')}
          text={noiseEnd ? formatDayAndTime(noiseEnd) : getUnsetEndText()}
          isUnset={!noiseEnd && !isOngoing}
          isInvalid={Boolean(errors.noiseEnd)}
          clearLabel={t('note.clearEnd')}
          onClear={noiseEnd ? () => setTimes({ noiseEnd: null }) : undefined}
          onPress={() => pickTime('noiseEnd', noiseEnd ?? effectiveStart, { isOngoing: false })}
        />
      </Columns>
      <FieldError message={error && t(error.message)} />
      <ChipRow>
        {START_SHIFTS_MS.map(shiftMs => (
          <Chip
            key={shiftMs}
            label={t('note.earlier', { duration: formatTimeSpan(shiftMs) })}
            onPress={() => setTimes({ noiseStart: addElapsedMs(effectiveStart, -shiftMs) })}
          />
        ))}
        <Chip
          label={t('note.stillGoing')}
          isSelected={isOngoing}
          onPress={() =>
            setTimes({
              isOngoing: !isOngoing,
              noiseEnd: isOngoing ? (defaultValues.noiseEnd ?? getRecordingEnd(recording)) : null
            })
          }
        />
      </ChipRow>
      {datePickerDialog}
    </>
  )
}
