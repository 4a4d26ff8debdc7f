import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatFileSize } from '../../../i18n/formatters'
import { dismissLowStorageWarning, selectCapture, startRecording } from '../../../store/capture'
import { selectPreferences } from '../../../store/preferences'
import { ConfirmDialog } from '../../../ui'

export function LowStorageDialog() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { lowStorageWarning } = useSelector(selectCapture)
  const { lastFormat } = useSelector(selectPreferences)
  if (!lowStorageWarning) return null

  return (
    <ConfirmDialog
      title={t('record.lowStorage.title')}
      message={t('record.lowStorage.body', {
        size: formatFileSize(lowStorageWarning.freeBytes),
        count: lowStorageWarning.minutesLeft,
        format: lastFormat
      })}
      confirmLabel={t('record.lowStorage.action')}
      onConfirm={() => dispatch(startRecording({ ignoresLowStorage: true }))}
      onCancel={() => dispatch(dismissLowStorageWarning())}
    />
  )
}
