import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatFileSize } from '../../../i18n/formatters'
import { closeBackup, saveBackup, selectBackupState, shareBackup } from '../../../store/backup'
import { useStyles } from '../../../styles'
import { Dialog, FieldError, Notice } from '../../../ui'
import { PercentProgress } from './PercentProgress'
import { describeError } from './describeError'

function ReadyDialog({ status, file, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isSaving = status === 'saving'
  const actions = [
    {
      variant: 'primary',
      icon: 'tray-arrow-down',
      label: t(isSaving ? 'backup.ready.saving' : 'backup.ready.save'),
      onPress: () => dispatch(saveBackup())
    },
    {
      variant: 'tonal',
      icon: 'share-variant-outline',
      label: t('backup.ready.share'),
      onPress: () => dispatch(shareBackup())
    },
    { label: t('general.cancel'), onPress: onClose }
  ]

  return (
    <Dialog
      title={t('backup.ready.title')}
      message={t('backup.ready.message')}
      actions={actions.map(action => ({ ...action, disabled: isSaving, style: styles.action }))}
      onDismiss={onClose}
    >
      <Notice
        icon="folder-zip-outline"
        title={t('backup.ready.summary', {
          entries: t('general.entryCount', { count: file.entryCount }),
          size: formatFileSize(file.sizeBytes)
        })}
        message={
          file.missingAudioCount > 0 &&
          t('backup.ready.missingAudio', { count: file.missingAudioCount })
        }
      />
      <FieldError message={status === 'saveFailed' && t('backup.ready.saveFailed')} />
    </Dialog>
  )
}

/** Shows the state of the backup in progress, if there is one. */
export function BackupDialog({ onRetry, onCancel }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { status, progress, file, error } = useSelector(selectBackupState)
  const handleClose = () => dispatch(closeBackup())

  if (status === 'idle') return null
  if (file) return <ReadyDialog status={status} file={file} onClose={handleClose} />

  if (status === 'running') {
    return (
      <Dialog
        title={t('backup.running.title')}
        message={t('backup.running.message')}
        actions={[{ label: t('general.cancel'), onPress: onCancel }]}
      >
        <PercentProgress progress={progress} label={t('backup.running.title')} />
      </Dialog>
    )
  }

  const { key, values } = describeError('backup.failed', error)
  return (
    <Dialog
      title={t('backup.failed.title')}
      message={t(key, values)}
      actions={[
        { label: t('general.close'), onPress: handleClose },
        { label: t('general.retry'), onPress: onRetry }
      ]}
      onDismiss={handleClose}
    />
  )
}

function createStyles({ spacing }) {
  // One action on each line, aligned with the dialog's text.
  return {
    action: { flexGrow: 1, flexBasis: '80%', marginHorizontal: spacing(1.5), marginTop: spacing(1) }
  }
}
