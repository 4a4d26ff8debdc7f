import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { describeInterruption, describeSilence } from '../../../i18n/entryText'
import { selectRemuxProgress } from '../../../store/recordings'
import { Card, Notice, ProgressBar, Text } from '../../../ui'

export function RecordingNotices({ recording }) {
  const { t } = useTranslation()
  const remuxProgress = useSelector(state => selectRemuxProgress(state, recording.id))
  return (
    <>
      {recording.status === 'missingFile' && (
        <Notice
          isError
          icon="file-alert-outline"
          title={t('detail.missing.title')}
          message={t('detail.missing.body')}
        />
      )}
      {recording.interruptionReason && (
        <Notice
          title={t('detail.interrupted')}
          message={describeInterruption(recording.interruptionReason)}
        />
      )}
      {recording.silencedMs > 0 && (
        <Notice icon="microphone-off" message={describeSilence(recording.silencedMs)} />
      )}
      {remuxProgress !== null && recording.format === 'AAC' && (
        <Card>
          <Text variant="control">{t('detail.remuxing')}</Text>
          <ProgressBar progress={remuxProgress} label={t('detail.remuxing')} />
        </Card>
      )}
    </>
  )
}
