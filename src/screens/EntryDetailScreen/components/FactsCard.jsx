import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { getLevelName } from '../../../i18n/entryText'
import { formatDuration, formatFileSize } from '../../../i18n/formatters'
import { getLevelColor } from '../../../styles'
import { Card } from '../../../ui'
import { LabelledValue } from './LabelledValue'

// Below this width, at normal text size, the four facts form two rows.
const MINIMUM_SINGLE_ROW_WIDTH = 375

export function FactsCard({ recording: { peakLevel, durationMs, format, fileSizeBytes } }) {
  const { t } = useTranslation()
  const hasPeak = peakLevel !== null
  const { width, fontScale } = useWindowDimensions()
  const style = width / fontScale < MINIMUM_SINGLE_ROW_WIDTH && styles.halfRow
  return (
    <Card style={styles.root}>
      <LabelledValue
        style={style}
        label={t('detail.facts.peak')}
        value={hasPeak ? `${peakLevel} ${getLevelName(peakLevel)}` : t('detail.facts.unknown')}
        dotColor={hasPeak && getLevelColor(peakLevel)}
      />
      <LabelledValue
        style={style}
        label={t('detail.facts.length')}
        value={formatDuration(durationMs)}
      />
      <LabelledValue style={style} label={t('detail.facts.format')} value={format} />
      <LabelledValue
        style={style}
        label={t('detail.facts.size')}
        value={formatFileSize(fileSizeBytes)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 12
  },
  halfRow: { minWidth: '47%' }
})
