import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  describeEffect,
  describePeriod,
  describePeriodLength,
  joinParts,
  listChoiceLabels
} from '../../../i18n/entryText'
import { wasNoteEdited } from '../../../tools/noteValues'
import { Button, Card, Text, useFormatters } from '../../../ui'
import { openEntryNote } from '../../components'
import { LabelledValue } from './LabelledValue'

export function NoteCard({ entry }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Card style={styles.root}>
      <View style={styles.header}>
        <Text variant="heading">{t('note.title')}</Text>
        <Button
          variant="text"
          icon={entry.note ? 'pencil-outline' : 'plus'}
          label={t(entry.note ? 'detail.note.edit' : 'note.add')}
          onPress={() => openEntryNote(navigation, entry)}
        />
      </View>
      {entry.note ? (
        <NoteFields entry={entry} />
      ) : (
        <Text color="secondaryText">{t('detail.note.empty')}</Text>
      )}
    </Card>
  )
}

function NoteFields({ entry }) {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { note } = entry
  const periodLength = describePeriodLength(entry)
  const choices = joinParts(listChoiceLabels(note))
  const effect = describeEffect(note)

  const describeMoment = (key, timestamp) =>
    t(key, { date: formatters.formatShortDate(timestamp), time: formatters.formatTime(timestamp) })

  return (
    <>
      <LabelledValue
        label={t(periodLength ? 'detail.note.lasted' : 'detail.note.when')}
        value={joinParts([describePeriod(entry, formatters), periodLength])}
      />
      {Boolean(choices || note.description) && (
        <LabelledValue
          label={choices && note.description ? choices : t('note.description')}
          value={note.description || choices}
        />
      )}
      {Boolean(effect) && <LabelledValue label={t('note.effect')} value={effect} />}
      <Text variant="caption" color="secondaryText">
        {joinParts([
          describeMoment('detail.note.writtenAt', note.createdAt),
          wasNoteEdited(note) && describeMoment('detail.note.editedAt', note.updatedAt)
        ])}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  root: { paddingTop: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -12,
    marginBottom: -8
  }
})
