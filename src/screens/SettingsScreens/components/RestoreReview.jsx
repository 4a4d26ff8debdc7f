import { useTranslation } from 'react-i18next'

import { formatFileSize } from '../../../i18n/formatters'
import { useStyles } from '../../../styles'
import { Button, ListRow, Notice, Text, useFormatters } from '../../../ui'
import { Screen } from '../../components'
import { RecordingsWithoutAudio } from './RecordingsWithoutAudio'
import { RestoreChanges, listChanges } from './RestoreChanges'
import { RowGroup } from './RowGroup'

function BackupContents({ review }) {
  const { t } = useTranslation()
  const { formatShortDate, formatTime } = useFormatters()
  const { createdAt, recordingCount, writtenEntryCount, audioBytes, fromDate, toDate } = review

  const describeDates = () =>
    fromDate === toDate
      ? formatShortDate(fromDate)
      : t('general.span', { from: formatShortDate(fromDate), to: formatShortDate(toDate) })

  return (
    <RowGroup title={t('backup.restore.review.contents')}>
      <ListRow
        icon="book-open-outline"
        iconColor="primary"
        title={t('general.entryCount', { count: recordingCount + writtenEntryCount })}
        titleVariant="title"
        description={t('backup.restore.review.breakdown', {
          recordings: t('general.recordingCount', { count: recordingCount }),
          writtenEntries: t('general.writtenEntryCount', { count: writtenEntryCount })
        })}
      />
      {Boolean(fromDate) && <ListRow icon="calendar-range-outline" title={describeDates()} />}
      {audioBytes > 0 && (
        <ListRow
          icon="waveform"
          title={t('backup.restore.review.audio', { size: formatFileSize(audioBytes) })}
        />
      )}
      <ListRow
        icon="history"
        title={t('backup.restore.review.madeOn', {
          date: formatShortDate(createdAt),
          time: formatTime(createdAt)
        })}
      />
    </RowGroup>
  )
}

/** What the checked backup holds and would change, with the button that confirms the restore. */
export function RestoreReview({ review, onConfirm, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hasChanges = listChanges(review.changes).length > 0
  const isAudioMissing = review.recordingsWithoutAudio.length > 0

  const footer = hasChanges ? (
    <Button
      isLarge
      label={t(isAudioMissing ? 'backup.restore.review.restoreRest' : 'backup.restore.action')}
      onPress={onConfirm}
    />
  ) : (
    <Button isLarge label={t('general.done')} onPress={onCancel} />
  )

  return (
    <Screen title={t('backup.restore.action')} footer={footer}>
      {!hasChanges && (
        <Notice
          icon="check-circle-outline"
          title={t('backup.restore.review.upToDate')}
          message={t('backup.restore.review.upToDateMessage')}
        />
      )}
      {isAudioMissing && <RecordingsWithoutAudio recordings={review.recordingsWithoutAudio} />}
      <BackupContents review={review} />
      {hasChanges && (
        <>
          <RestoreChanges title={t('backup.restore.review.changes')} changes={review.changes} />
          <Text variant="small" color="secondaryText" style={styles.footnote}>
            {t('backup.restore.review.nothingDeleted')}
          </Text>
        </>
      )}
    </Screen>
  )
}

function createStyles({ spacing }) {
  return { footnote: { marginHorizontal: spacing(2) } }
}
