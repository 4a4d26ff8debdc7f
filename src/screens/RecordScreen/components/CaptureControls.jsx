import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { formatTimeSpan } from '../../../i18n/formatters'
import { AUTO_STOP_OPTIONS_MS, selectCapture, setAutoStop } from '../../../store/capture'
import { ChoiceDialog, useFormatters } from '../../../ui'
import { useIsShortScreen } from '../useIsShortScreen'
import { RecordButton } from './RecordButton'
import { SideButton } from './SideButton'

export function CaptureControls({ isUnavailable }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isShortScreen = useIsShortScreen()
  const { status, recordingId } = useSelector(selectCapture)
  const openNote = params => navigation.navigate('Note', { ...params, colorScheme: 'dark' })

  return (
    <View style={[styles.root, !isShortScreen && styles.spacious]}>
      {status === 'recording' ? (
        <SideButton
          icon="note-edit-outline"
          label={t('note.add')}
          onPress={() => openNote({ recordingId })}
        />
      ) : (
        <SideButton icon="pencil-outline" label={t('note.writeEntry')} onPress={() => openNote()} />
      )}
      <RecordButton disabled={isUnavailable} />
      <AutoStopButton />
    </View>
  )
}

function AutoStopButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { formatTime } = useFormatters()
  const { autoStopMs, autoStopAt } = useSelector(selectCapture)
  const [isChoosing, setIsChoosing] = useState(false)

  function getLabel() {
    if (autoStopAt) return t('record.autoStop.at', { time: formatTime(autoStopAt) })
    if (autoStopMs) return t('record.autoStop.after', { duration: formatTimeSpan(autoStopMs) })
    return t('record.autoStop.title')
  }

  return (
    <>
      <SideButton
        icon="timer-outline"
        label={getLabel()}
        isActive={Boolean(autoStopMs)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceDialog
          title={t('record.autoStop.title')}
          message={t('record.autoStop.body')}
          options={[null, ...AUTO_STOP_OPTIONS_MS].map(value => ({
            value,
            label: value ? formatTimeSpan(value) : t('record.autoStop.off')
          }))}
          value={autoStopMs}
          onSelect={value => dispatch(setAutoStop(value))}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  spacious: { paddingTop: 8, paddingBottom: 12 }
})
