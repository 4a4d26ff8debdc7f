import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { launchApp, selectLaunch } from '../../store/launch'
import { EmptyState, LoadingState } from '../../ui'
import { BlockingMessage } from './BlockingMessage'

const EXPLAINED_ERROR_CODES = ['databaseTooNew', 'storageFull']

/** Shown until the database is open. */
export function LaunchScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, errorCode } = useSelector(selectLaunch)
  const explanation = EXPLAINED_ERROR_CODES.includes(errorCode) ? errorCode : 'other'

  return (
    <BlockingMessage>
      {status === 'failed' ? (
        <EmptyState
          icon="database-alert-outline"
          title={t('general.launchFailed.title')}
          message={t(`general.launchFailed.${explanation}`)}
          actions={[{ label: t('general.retry'), onPress: () => dispatch(launchApp()) }]}
        />
      ) : (
        <LoadingState />
      )}
    </BlockingMessage>
  )
}
