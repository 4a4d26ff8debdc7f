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
import { useIsShort } from '../useIsShort'
import { Meter } from './Meter'

// The reasons for which the meter cannot run, each with the thunk of its button.
const OBSTACLES = {
  undetermined: { icon: 'microphone', createAction: requestMicrophone },
  blocked: { icon: 'microphone-off', createAction: openMicrophoneSettings },
  recorderFailed: { icon: 'microphone-question', createAction: startMeter }
}

function findObstacleName({ microphonePermission, recorderError, status }) {
  if (status !== 'idle') return null
  if (microphonePermission in OBSTACLES) return microphonePermission
  return recorderError ? 'recorderFailed' : null
}

export function MeterPanel({ isVisible }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isShort = useIsShort()
  const obstacleName = findObstacleName(useSelector(selectCapture))
  const obstacle = OBSTACLES[obstacleName]

  return (
    <Card isFlush style={styles.root}>
      {obstacle ? (
        <EmptyState
          icon={isShort ? null : obstacle.icon}
          title={t(`record.${obstacleName}.title`)}
          message={t(`record.${obstacleName}.body`)}
          actions={[
            {
              label: t(`record.${obstacleName}.action`),
              onPress: () => dispatch(obstacle.createAction())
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
