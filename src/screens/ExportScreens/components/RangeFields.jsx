import { parseISO } from 'date-fns'
import { useTranslation } from 'react-i18next'

import { getRangeShortcuts, isSameRange } from '../../../export/exportRange'
import { formatLocalDate } from '../../../tools/dateRanges'
import { ChoiceChips, Columns, PickerField, useDatePicker, useFormatters } from '../../../ui'
import { useToday } from '../../components'

export function RangeFields({ range, isInvalid, onChange }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { pickDate, datePickerDialog } = useDatePicker()
  const shortcuts = getRangeShortcuts(useToday())
  const shortcutKeys = Object.keys(shortcuts)

  function renderDateField(field, label) {
    async function handlePress() {
      const date = await pickDate({ title: label, mode: 'date', value: parseISO(range[field]) })
      if (date) onChange({ ...range, [field]: formatLocalDate(date) })
    }
    const text = formatters.formatShortWeekdayAndDate(range[field])
    return <PickerField label={label} text={text} isInvalid={isInvalid} onPress={handlePress} />
  }

  return (
    <>
      <ChoiceChips
        label={t('export.range.shortcutsLabel')}
        options={shortcutKeys.map(key => ({
          value: key,
          label: t(`export.range.shortcuts.${key}`)
        }))}
        selectedValues={[shortcutKeys.find(key => isSameRange(shortcuts[key], range))]}
        onPress={key => onChange(shortcuts[key])}
      />
      <Columns>
        {renderDateField('fromDate', t('export.range.from'))}
        {renderDateField('toDate', t('export.range.to'))}
      </Columns>
      {datePickerDialog}
    </>
  )
}
