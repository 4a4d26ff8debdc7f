import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsCapturing, stopRecording } from '../../store/capture'
import { EmptyState } from '../../ui'
import { BlockingMessage } from './BlockingMessage'

/** The error boundary's fallback. A recording belongs to the store, so it continues behind this. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isCapturing = useSelector(selectIsCapturing)
  const reopenAction = { label: t('general.crash.action'), onPress: () => resetErrorBoundary() }
  const stopAction = { label: t('record.stop'), onPress: () => dispatch(stopRecording()) }

  return (
    <BlockingMessage>
      <EmptyState
        icon="alert-circle-outline"
        title={t('general.crash.title')}
        message={t(isCapturing ? 'general.crash.whileRecording' : 'general.crash.body')}
        actions={isCapturing ? [reopenAction, stopAction] : [reopenAction]}
      />
    </BlockingMessage>
  )
}
