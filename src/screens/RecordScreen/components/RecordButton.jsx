import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCapture, startRecording, stopRecording } from '../../../store/capture'
import { RECORDING_COLOR, useStyles } from '../../../styles'
import { Icon, Touchable } from '../../../ui'
import { useIsShortScreen } from '../useIsShortScreen'

export function RecordButton({ disabled }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { status } = useSelector(selectCapture)
  const size = useIsShortScreen() ? 68 : 96
  const showsStop = status === 'recording' || status === 'stopping'
  const isBusy = status === 'starting' || status === 'stopping'

  return (
    <Touchable
      aria-label={t(showsStop ? 'record.stop' : 'record.start')}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => dispatch(showsStop ? stopRecording() : startRecording())}
      style={[styles.ring, { width: size, height: size }, disabled && styles.disabledRing]}
      contentStyle={[styles.content, isBusy && styles.busy]}
    >
      {showsStop ? (
        <View style={[styles.stopSquare, { borderRadius: size / 11 }]} />
      ) : (
        <View style={[styles.disc, disabled && styles.disabledDisc]}>
          <Icon name="microphone" size={size * 0.38} color={disabled ? 'secondaryText' : 'text'} />
        </View>
      )}
    </Touchable>
  )
}

function createStyles({ colors, radii, spacing }) {
  const centered = { alignItems: 'center', justifyContent: 'center' }
  return {
    ring: { borderRadius: radii.pill, borderWidth: 3, borderColor: colors.text },
    disabledRing: { borderColor: colors.outline },
    content: { ...centered, flex: 1, padding: spacing(0.75) },
    busy: { opacity: 0.6 },
    disc: {
      ...centered,
      width: '100%',
      height: '100%',
      borderRadius: radii.pill,
      backgroundColor: RECORDING_COLOR
    },
    disabledDisc: { backgroundColor: colors.outline },
    stopSquare: { width: '50%', height: '50%', backgroundColor: RECORDING_COLOR }
  }
}
