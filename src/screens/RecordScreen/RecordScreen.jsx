import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { checkMicrophone, selectCapture, startMeter, stopMeter } from '../../store/capture'
import { useIsNarrowLayout } from '../../styles'
import { IconButton, Notice } from '../../ui'
import { Screen, useIsAppActive } from '../components'
import { CaptureControls } from './components/CaptureControls'
import { CaptureReadout } from './components/CaptureReadout'
import { DraftNotice } from './components/DraftNotice'
import { FormatSelector } from './components/FormatSelector'
import { LowStorageDialog } from './components/LowStorageDialog'
import { MeterPanel } from './components/MeterPanel'
import { OngoingNoiseCard } from './components/OngoingNoiseCard'

export function RecordScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { microphonePermission, recorderError, isSilenced, status } = useSelector(selectCapture)
  const isNarrowLayout = useIsNarrowLayout()
  const isFocused = useIsFocused()
  const isVisible = useIsAppActive() && isFocused
  const isGranted = microphonePermission === 'granted'
  const isUnavailable = status === 'idle' && (!isGranted || Boolean(recorderError))

  useEffect(() => {
    if (isVisible) dispatch(checkMicrophone())
  }, [dispatch, isVisible])

  useEffect(() => {
    if (!isVisible || !isGranted) return
    dispatch(startMeter())
    return () => {
      dispatch(stopMeter())
    }
  }, [dispatch, isGranted, isVisible])

  // With very large text it scrolls with the meter, which leaves both more room.
  const formatSelector = <FormatSelector disabled={isUnavailable || status !== 'idle'} />

  return (
    <Screen
      isTab
      exit={null}
      hasRecordingBar={false}
      title={t('general.appName')}
      actions={
        <IconButton
          icon="cog-outline"
          color="secondaryText"
          label={t('record.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={
        <>
          {!isNarrowLayout && formatSelector}
          <CaptureReadout isUnavailable={isUnavailable} />
          <CaptureControls isUnavailable={isUnavailable} />
        </>
      }
    >
      {isSilenced && (
        <Notice
          isError
          icon="microphone-off"
          title={t('record.silenced.title')}
          message={t('record.silenced.body')}
        />
      )}
      <OngoingNoiseCard />
      {isFocused && <DraftNotice />}
      <MeterPanel isVisible={isVisible} />
      {isNarrowLayout && formatSelector}
      <LowStorageDialog />
    </Screen>
  )
}
