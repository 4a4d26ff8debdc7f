import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'
import { LoadingState } from './LoadingState'

/** What to show while an RTK Query result has no data: a spinner, or its failure with Retry. */
export function QueryFallback({ query }) {
  const { t } = useTranslation()
  if (!query.isError) return <LoadingState />
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('general.loadFailed.title')}
      message={t('general.loadFailed.body')}
      actions={[{ label: t('general.retry'), onPress: query.refetch }]}
    />
  )
}
