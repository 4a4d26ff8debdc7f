import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getLevelName } from '../../../i18n/entryText'
import { formatDuration, formatFileSize } from '../../../i18n/formatters'
import { getLevelColor } from '../../../styles'
import { Card } from '../../../ui'
import { LabelledValue } from './LabelledValue'

export function FactsCard({ recording: { peakLevel, durationMs, format, fileSizeBytes } }) {
  const { t } = useTranslation()
  const hasPeak = peakLevel !== null
  return (
    <Card style={styles.root}>
      <LabelledValue
        label={t('detail.facts.peak')}
        value={hasPeak ? `${peakLevel} ${getLevelName(peakLevel)}` : t('detail.facts.unknown')}
        dotColor={hasPeak && getLevelColor(peakLevel)}
      />
      <LabelledValue label={t('detail.facts.length')} value={formatDuration(durationMs)} />
      <LabelledValue label={t('detail.facts.format')} value={format} />
      <LabelledValue label={t('detail.facts.size')} value={formatFileSize(fileSizeBytes)} />
    </Card>
  )
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 12
  }
})
