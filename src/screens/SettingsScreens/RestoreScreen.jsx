import { usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsCapturing } from '../../store/capture'
import { useStyles } from '../../styles'
import { Button, EmptyState, LoadingState, Notice, useAnnouncement } from '../../ui'
import { Screen, openTab } from '../components'
import { PercentProgress } from './components/PercentProgress'
import { RestoreChanges } from './components/RestoreChanges'
import { RestoreReview } from './components/RestoreReview'
import { describeError } from './components/describeError'
import { useRestore } from './components/useRestore'

// After these failures the same file can succeed.
const RETRYABLE_CODES = ['notEnoughSpace', 'storageFull', 'pickerError', 'recording', 'unfinished']

/** One step of the restore: a centred message, with `children` below it. */
function RestoreStep({ icon, title, message, children, ...screenProps }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  useAnnouncement(title)

  return (
    <Screen title={t('backup.restore.action')} {...screenProps}>
      <View style={styles.step}>
        <EmptyState icon={icon} title={title} message={message} style={styles.message} />
        <View>{children}</View>
      </View>
    </Screen>
  )
}

function ChooseStep({ error, onChoose }) {
  const { t } = useTranslation()
  const isCapturing = useSelector(selectIsCapturing)
  const renderButton = labelKey => (
    <Button isLarge label={t(labelKey)} disabled={isCapturing} onPress={onChoose} />
  )

  if (!error) {
    return (
      <RestoreStep
        icon="backup-restore"
        title={t('backup.restore.intro.title')}
        message={t('backup.restore.intro.message')}
        footer={renderButton('backup.restore.choose')}
      >
        {isCapturing && <Notice message={t('backup.restore.unavailable')} />}
      </RestoreStep>
    )
  }

  const { key, values } = describeError('backup.restore.failed', error)
  const isRetryable = RETRYABLE_CODES.includes(error.code)
  return (
    <RestoreStep
      icon="file-alert-outline"
      title={t(`${key}.title`)}
      message={t(`${key}.message`, values)}
      footer={renderButton(`backup.restore.${isRetryable ? 'chooseAgain' : 'chooseAnother'}`)}
    >
      {error.code !== 'unfinished' && (
        <Notice icon="shield-check-outline" message={t('backup.restore.failed.unchanged')} />
      )}
    </RestoreStep>
  )
}

/** `status` is 'opening', 'checking' or 'applying'. */
function WaitStep({ status, progress, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const title = t(`backup.restore.${status}.title`)
  const isApplying = status === 'applying'

  // A recording must not start, and no entry may be edited, while rows and files change.
  usePreventRemove(isApplying, () => {})

  return (
    <RestoreStep
      icon="backup-restore"
      title={title}
      message={t(`backup.restore.${status}.message`)}
      exit={isApplying ? null : 'back'}
      footer={
        status === 'checking' && (
          <Button isLarge variant="tonal" label={t('general.cancel')} onPress={onCancel} />
        )
      }
    >
      <View style={styles.progress}>
        {status === 'opening' ? (
          <LoadingState />
        ) : (
          <PercentProgress progress={progress} label={title} />
        )}
      </View>
    </RestoreStep>
  )
}

export function RestoreScreen({ navigation }) {
  const { t } = useTranslation()
  const { state, chooseFile, abort, apply } = useRestore()
  const { status, progress, review, changes, withoutAudioCount, error } = state

  if (status === 'idle' || status === 'failed') {
    return <ChooseStep error={error} onChoose={chooseFile} />
  }
  if (status === 'review') {
    return <RestoreReview review={review} onConfirm={apply} onCancel={() => navigation.goBack()} />
  }
  if (status !== 'done') return <WaitStep status={status} progress={progress} onCancel={abort} />

  return (
    <RestoreStep
      icon="check"
      title={t('backup.restore.done.title')}
      message={
        withoutAudioCount > 0 && t('backup.restore.done.withoutAudio', { count: withoutAudioCount })
      }
      footer={
        <Button
          isLarge
          label={t('backup.restore.done.openCalendar')}
          onPress={() => openTab(navigation, 'Calendar')}
        />
      }
    >
      <RestoreChanges changes={changes} />
    </RestoreStep>
  )
}

function createStyles({ spacing }) {
  return {
    step: { flexGrow: 1, justifyContent: 'center' },
    message: { flexGrow: 0 },
    progress: { paddingHorizontal: spacing(3) }
  }
}
