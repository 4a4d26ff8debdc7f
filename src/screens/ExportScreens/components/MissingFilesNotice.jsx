import { useTranslation } from 'react-i18next'

import { Notice, Text } from '../../../ui'

const MAX_NAMED_FILES = 5

export function MissingFilesNotice({ recordings }) {
  const { t } = useTranslation()
  if (recordings.length === 0) return null

  const unnamedCount = recordings.length - MAX_NAMED_FILES
  return (
    <Notice
      icon="file-question-outline"
      title={t('export.recordings.missingTitle', { count: recordings.length })}
      message={t('export.recordings.missingBody', { count: recordings.length })}
    >
      {recordings.slice(0, MAX_NAMED_FILES).map(({ id, fileName }) => (
        <Text key={id} variant="caption">
          {fileName}
        </Text>
      ))}
      {unnamedCount > 0 && (
        <Text variant="caption">{t('export.recordings.moreMissing', { count: unnamedCount })}</Text>
      )}
    </Notice>
  )
}
