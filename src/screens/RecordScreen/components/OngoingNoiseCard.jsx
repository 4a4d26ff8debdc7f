import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { describeTime } from '../../../i18n/entryText'
import { endOngoingNoise, useGetOngoingEntryQuery } from '../../../store/notes'
import { useStyles } from '../../../styles'
import { getReportedPeriod } from '../../../tools/entryPeriods'
import { createTimestamp } from '../../../tools/timestamps'
import { Button, Card, Text, useDatePicker, useFormatters } from '../../../ui'
import { useToday } from '../../components'

export function OngoingNoiseCard() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const formatters = useFormatters()
  const today = useToday()
  const { pickDate, datePickerDialog } = useDatePicker()
  const { data: entry } = useGetOngoingEntryQuery()
  if (!entry) return null

  const time = describeTime(getReportedPeriod(entry).start, today, formatters)

  async function handlePickTime() {
    const now = new Date()
    const title = t('note.noiseEnd')
    const date = await pickDate({ title, mode: 'datetime', value: now, maximumDate: now })
    if (date) dispatch(endOngoingNoise(entry, createTimestamp(date.getTime())))
  }

  return (
    <Card style={styles.root}>
      <Text variant="strong">{t('record.ongoing.title', { time })}</Text>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label={t('record.ongoing.stoppedNow')}
          onPress={() => dispatch(endOngoingNoise(entry, createTimestamp()))}
        />
        <Button variant="text" label={t('record.ongoing.pickTime')} onPress={handlePickTime} />
      </View>
      {datePickerDialog}
    </Card>
  )
}

function createStyles({ spacing }) {
  return {
    root: { gap: spacing(1), paddingVertical: spacing(1.5) },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing(0.5) }
  }
}
