import { useTranslation } from 'react-i18next'

import { Card, Text } from '../../../ui'
import { LabelledValue } from './LabelledValue'

export function FileCard({ recording: { fileName, sha256, status } }) {
  const { t } = useTranslation()
  const noHashText = t(status === 'missingFile' ? 'detail.facts.unknown' : 'detail.file.pending')
  return (
    <Card>
      <LabelledValue selectable variant="small" label={t('detail.file.title')} value={fileName} />
      <LabelledValue
        selectable
        variant="small"
        label={t('detail.file.fingerprint')}
        value={sha256 ?? noHashText}
      />
      <Text variant="caption" color="secondaryText">
        {t('detail.file.explanation')}
      </Text>
    </Card>
  )
}
