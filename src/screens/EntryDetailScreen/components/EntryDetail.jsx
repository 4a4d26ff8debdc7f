import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { describeTime } from '../../../i18n/entryText'
import { shareEntry } from '../../../store/sharing'
import { Button, Notice, Text, useFormatters } from '../../../ui'
import { Screen } from '../../components'
import { DeleteButton } from './DeleteButton'
import { FactsCard } from './FactsCard'
import { FileCard } from './FileCard'
import { NoteCard } from './NoteCard'
import { PlayerCard } from './PlayerCard'
import { RecordingNotices } from './RecordingNotices'

export function EntryDetail({ entry }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatters = useFormatters()
  const { recording, note } = entry
  const hasAudio = Boolean(recording) && recording.status !== 'missingFile'

  if (recording?.status === 'recording') {
    return (
      <Screen>
        <Notice title={t('detail.inProgress.title')} message={t('detail.inProgress.body')} />
        <NoteCard entry={entry} />
      </Screen>
    )
  }

  const handleShare = includesNote =>
    dispatch(shareEntry(entry.id, { includesAudio: hasAudio, includesNote }))

  function getSubtitle() {
    if (!recording) return t('detail.written')
    const [from, to] = [recording.startedAt, recording.endedAt ?? recording.startedAt].map(
      timestamp => describeTime(timestamp, entry.localDate, formatters)
    )
    return t(from === to ? 'detail.recordedAt' : 'detail.recordedSpan', { from, to })
  }

  return (
    <Screen
      actions={<DeleteButton entry={entry} />}
      footer={
        (hasAudio || note) && (
          <Button
            isLarge
            icon="share-variant-outline"
            label={t(recording && !hasAudio ? 'detail.shareNote' : 'detail.share')}
            onPress={() => handleShare(Boolean(note))}
          />
        )
      }
    >
      <View style={styles.heading}>
        <Text variant="headline">{formatters.formatWeekdayAndDate(entry.localDate)}</Text>
        <Text color="secondaryText">{getSubtitle()}</Text>
      </View>
      {hasAudio && <PlayerCard recording={recording} />}
      {recording && <RecordingNotices recording={recording} />}
      {recording && <FactsCard recording={recording} />}
      <NoteCard entry={entry} />
      {hasAudio && note && (
        <Button
          variant="text"
          label={t('detail.shareWithoutNote')}
          onPress={() => handleShare(false)}
        />
      )}
      {recording && <FileCard recording={recording} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: 4 } })
