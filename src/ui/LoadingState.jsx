import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { useTheme } from '../styles'

export function LoadingState() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <ActivityIndicator
      aria-label={t('general.loading')}
      size="large"
      color={colors.primary}
      style={styles.root}
    />
  )
}

const styles = StyleSheet.create({ root: { flexGrow: 1, padding: 32 } })
