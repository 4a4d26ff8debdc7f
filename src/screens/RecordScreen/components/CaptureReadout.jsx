import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDuration } from '../../../i18n/formatters'
import { selectCapture } from '../../../store/capture'
import { RECORDING_COLOR, useStyles } from '../../../styles'
import { Dot, Text, useFormatters } from '../../../ui'
import { useElapsedMs, useLevelSample } from '../../components'
import { useIsShortScreen } from '../useIsShortScreen'

const NO_VALUE = '–'

const selectPeakLevel = sample => sample.peakLevel

/** The state of the capture, its timer and its running peak. */
export function CaptureReadout({ isUnavailable }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatTime } = useFormatters()
  const { status, startedAt } = useSelector(selectCapture)
  const isRecording = status === 'recording'
  const statusText = t(`record.status.${isUnavailable ? 'unavailable' : status}`, {
    time: startedAt && formatTime(startedAt)
  })

  return (
    <View style={styles.root}>
      <View accessible style={styles.timer}>
        <View style={styles.status}>
          {isRecording && <Dot color={RECORDING_COLOR} />}
          <ReadoutLabel text={statusText} />
        </View>
        {isRecording ? <ElapsedTime /> : <ReadoutValue isIdle text={formatDuration(0)} />}
      </View>
      <View accessible style={styles.peak}>
        <ReadoutLabel text={t('record.peak')} />
        {isRecording ? <RunningPeak /> : <ReadoutValue isIdle text={NO_VALUE} />}
      </View>
    </View>
  )
}

function ElapsedTime() {
  return <ReadoutValue text={formatDuration(useElapsedMs())} />
}

function RunningPeak() {
  return <ReadoutValue text={useLevelSample(selectPeakLevel, null) ?? NO_VALUE} />
}

function ReadoutLabel({ text }) {
  return (
    <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  )
}

function ReadoutValue({ text, isIdle }) {
  const styles = useStyles(createStyles)
  return (
    <Text
      variant="numeral"
      color={isIdle ? 'secondaryText' : 'text'}
      maxFontSizeMultiplier={1.15}
      style={useIsShortScreen() && styles.shortValue}
    >
      {text}
    </Text>
  )
}

function createStyles({ spacing }) {
  return {
    root: { flexDirection: 'row', paddingHorizontal: spacing(1), paddingTop: spacing(0.5) },
    timer: { flex: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: spacing(0.75) },
    peak: { alignItems: 'flex-end' },
    shortValue: { fontSize: 24, lineHeight: 28 }
  }
}
