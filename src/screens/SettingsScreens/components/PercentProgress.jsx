import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { ProgressBar, Text } from '../../../ui'

export function PercentProgress({ progress, label }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.root}>
      <ProgressBar progress={progress} label={label} />
      <Text aria-hidden variant="label" color="secondaryText">
        {t('backup.percent', { percent: Math.round(progress * 100) })}
      </Text>
    </View>
  )
}

function createStyles({ spacing }) {
  return { root: { gap: spacing(1), paddingTop: spacing(0.5) } }
}
