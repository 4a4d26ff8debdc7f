import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getChoiceLabel } from '../../../i18n/entryText'
import { Card, ProgressBar, Text } from '../../../ui'

export function TypeCountsCard({ typeCounts }) {
  const { t } = useTranslation()
  const maximumCount = Math.max(...typeCounts.map(({ count }) => count))
  return (
    <Card>
      <Text variant="heading">{t('patterns.whatTitle')}</Text>
      {typeCounts.map(({ noiseType, count }) => (
        <View accessible key={String(noiseType)} style={styles.row}>
          <View style={styles.labels}>
            <Text variant="small">
              {noiseType ? getChoiceLabel('noiseType', noiseType) : t('patterns.noType')}
            </Text>
            <Text variant="small" color="secondaryText">
              {t('general.entryCount', { count })}
            </Text>
          </View>
          <ProgressBar progress={count / maximumCount} />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { gap: 4 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 }
})
