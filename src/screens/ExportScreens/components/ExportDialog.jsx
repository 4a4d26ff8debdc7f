import { useTranslation } from 'react-i18next'

import { ConfirmDialog, Dialog, ProgressBar } from '../../../ui'

/** Shows the `exportState` of `useDiaryExport`: its progress with Cancel, or its failure. */
export function ExportDialog({ state: { step, fraction, error }, onRetry, onClose }) {
  const { t } = useTranslation()

  if (error) {
    return (
      <ConfirmDialog
        title={t('export.errors.title')}
        message={t(`export.errors.${error.code === 'storageFull' ? 'storageFull' : 'failed'}`)}
        cancelLabel={t('general.close')}
        confirmLabel={t('general.retry')}
        onCancel={onClose}
        onConfirm={onRetry}
      />
    )
  }

  const stepLabel = t(`export.progress.${step}`)
  return (
    <Dialog
      title={t('export.progress.title')}
      message={stepLabel}
      actions={[{ label: t('general.cancel'), onPress: onClose }]}
    >
      <ProgressBar progress={fraction} label={stepLabel} />
    </Dialog>
  )
}
