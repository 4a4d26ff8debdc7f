import { useTranslation } from 'react-i18next'

import { Dialog } from './Dialog'

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  ...props
}) {
  const { t } = useTranslation()
  const actions = [
    { label: cancelLabel ?? t('general.cancel'), onPress: onCancel },
    { label: confirmLabel, variant: isDestructive ? 'destructive' : 'text', onPress: onConfirm }
  ]
  return <Dialog actions={actions} onDismiss={onCancel} {...props} />
}
