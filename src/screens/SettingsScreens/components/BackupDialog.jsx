import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatFileSize } from '../../../i18n/formatters'
import { closeBackup, saveBackup, selectBackupState, shareBackup } from '../../../store/backup'
import { useStyles } from '../../../styles'
import { Button, Dialog, FieldError, Notice } from '../../../ui'
import { PercentProgress } from './PercentProgress'
import { describeError } from './describeError'

function ReadyDialog({ status, file, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const isSaving = status === 'saving'

  return (
    <Dialog
      title={t('backup.ready.title')}
      message={t('backup.ready.message')}
      actions={[{ label: t('general.cancel'), disabled: isSaving, onPress: onClose }]}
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
      <View style={styles.buttons}>
        <Button
          icon="tray-arrow-down"
          label={t(isSaving ? 'backup.ready.saving' : 'backup.ready.save')}
          disabled={isSaving}
          onPress={() => dispatch(saveBackup())}
        />
        <Button
          variant="tonal"
          icon="share-variant-outline"
          label={t('backup.ready.share')}
          disabled={isSaving}
          onPress={() => dispatch(shareBackup())}
        />
      </View>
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
  return { buttons: { gap: spacing(1), paddingTop: spacing(0.5) } }
}
