import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  openMicrophoneSettings,
  requestMicrophone,
  selectCapture,
  startMeter
} from '../../../store/capture'
import { Card, EmptyState } from '../../../ui'
import { useIsShortScreen } from '../useIsShortScreen'
import { Meter } from './Meter'

// The reasons for which the meter cannot run, each with the thunk of its button.
const UNAVAILABLE_STATES = {
  undetermined: { icon: 'microphone', createAction: requestMicrophone },
  blocked: { icon: 'microphone-off', createAction: openMicrophoneSettings },
  recorderFailed: { icon: 'microphone-question', createAction: startMeter }
}

function findUnavailableReason({ microphonePermission, recorderError, status }) {
  if (status !== 'idle') return null
  if (microphonePermission in UNAVAILABLE_STATES) return microphonePermission
  return recorderError ? 'recorderFailed' : null
}

export function MeterPanel({ isVisible }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isShortScreen = useIsShortScreen()
  const unavailableReason = findUnavailableReason(useSelector(selectCapture))
  const unavailableState = UNAVAILABLE_STATES[unavailableReason]

  return (
    <Card isFlush style={styles.root}>
      {unavailableState ? (
        <EmptyState
          icon={isShortScreen ? null : unavailableState.icon}
          title={t(`record.${unavailableReason}.title`)}
          message={t(`record.${unavailableReason}.body`)}
          actions={[
            {
              label: t(`record.${unavailableReason}.action`),
              onPress: () => dispatch(unavailableState.createAction())
            }
          ]}
        />
      ) : (
        <Meter isVisible={isVisible} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({ root: { flexGrow: 1 } })
