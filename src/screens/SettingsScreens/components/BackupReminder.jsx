import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useGetBackupReminderQuery } from '../../../store/backup'
import { selectPreferences, setPreferences } from '../../../store/preferences'
import { useIsNarrowLayout, useStyles } from '../../../styles'
import { createTimestamp } from '../../../tools/timestamps'
import { Button, Card, IconButton, Text } from '../../../ui'

/** Renders nothing until enough entries are not in a backup. */
export function BackupReminder() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { lastBackupAt, backupReminderDismissedAt: dismissedAt } = useSelector(selectPreferences)
  const { currentData: reminder } = useGetBackupReminderQuery({ lastBackupAt, dismissedAt })

  if (!reminder) return null

  return (
    <Card isFlush style={!isNarrowLayout && styles.row}>
      <Text
        variant="small"
        color="secondaryText"
        style={[styles.text, !isNarrowLayout && styles.grow]}
      >
        {t(reminder.isLowerBound ? 'backup.reminder.atLeast' : 'backup.reminder.title', {
          count: reminder.entryCount
        })}
      </Text>
      <View style={[styles.row, styles.actions]}>
        <Button
          variant="text"
          label={t('backup.action')}
          onPress={() => navigation.navigate('Settings', { startsBackup: true })}
        />
        <IconButton
          icon="close"
          iconSize={20}
          color="secondaryText"
          label={t('backup.reminder.dismiss')}
          onPress={() => dispatch(setPreferences({ backupReminderDismissedAt: createTimestamp() }))}
        />
      </View>
    </Card>
  )
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    text: { paddingVertical: spacing(1), paddingLeft: spacing(2), paddingRight: spacing(0.5) },
    grow: { flex: 1 },
    actions: { justifyContent: 'flex-end', padding: spacing(0.25) }
  }
}
