import { useNavigation, useRoute } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { formatFileSize } from '../../../i18n/formatters'
import { createBackup, useGetStorageUsageQuery } from '../../../store/backup'
import { selectIsCapturing } from '../../../store/capture'
import { selectPreferences } from '../../../store/preferences'
import { ListRow, useFormatters } from '../../../ui'
import { BackupDialog } from './BackupDialog'
import { RowGroup } from './RowGroup'
import { useAbortController } from './useAbortController'

function StorageRow() {
  const { t } = useTranslation()
  const { data: usage, isError } = useGetStorageUsageQuery()
  const description = usage
    ? t('settings.storage.usage', {
        used: formatFileSize(usage.usedBytes),
        free: formatFileSize(usage.freeBytes)
      })
    : t(isError ? 'settings.unreadable' : 'general.loading')
  return (
    <ListRow icon="chart-donut" title={t('settings.storage.title')} description={description} />
  )
}

/** The route parameter `startsBackup` starts a backup, as if its row had been pressed. */
export function BackupGroup() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const startsBackup = useRoute().params?.startsBackup
  const { formatShortDate, formatTime } = useFormatters()
  const { lastBackupAt } = useSelector(selectPreferences)
  const isCapturing = useSelector(selectIsCapturing)
  const { createSignal, abort } = useAbortController()

  const startBackup = useCallback(() => {
    dispatch(createBackup({ signal: createSignal() }))
  }, [createSignal, dispatch])

  useEffect(() => {
    if (!startsBackup) return
    navigation.setParams({ startsBackup: false })
    startBackup()
  }, [navigation, startBackup, startsBackup])

  const lastBackupText = lastBackupAt
    ? t('backup.lastMade', { date: formatShortDate(lastBackupAt), time: formatTime(lastBackupAt) })
    : t('backup.neverMade')

  return (
    <>
      <RowGroup title={t('settings.groups.backup')}>
        <ListRow
          icon="archive-arrow-up-outline"
          iconColor="primary"
          title={t('backup.action')}
          titleVariant="strong"
          description={lastBackupText}
          onPress={startBackup}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.restore.action')}
          description={t(isCapturing ? 'backup.restore.unavailable' : 'backup.restore.description')}
          disabled={isCapturing}
          onPress={() => navigation.navigate('Restore')}
        />
        <StorageRow />
      </RowGroup>
      <BackupDialog onRetry={startBackup} onCancel={abort} />
    </>
  )
}
