import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { getLevelName } from '../../../i18n/entryText'
import { subscribeToLevels } from '../../../store/capture'
import { getLevelColor } from '../../../styles'
import { MAX_LEVEL } from '../../../tools/levels'
import { Text } from '../../../ui'

// A screen reader speaks a focused value whenever it changes, so that value changes every 5 s.
const SAMPLES_PER_SPOKEN_VALUE = 50

/** The number and the level name, sized to the gauge that they overlay. */
export function MeterReading({ gaugeWidth }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [level, setLevel] = useState(0)
  const [spokenLevel, setSpokenLevel] = useState(0)

  useEffect(() => {
    let sampleCount = 0
    return dispatch(
      subscribeToLevels(sample => {
        setLevel(sample.level)
        if (sampleCount++ % SAMPLES_PER_SPOKEN_VALUE === 0) setSpokenLevel(sample.level)
      })
    )
  }, [dispatch])

  // Android throws for a font size of zero, which the width is before the first layout.
  const valueSize = Math.max(gaugeWidth * 0.27, 32)
  const nameSize = Math.max(gaugeWidth * 0.066, 12)

  return (
    <View
      accessible
      role="meter"
      aria-label={t('record.meterLabel')}
      aria-valuemin={0}
      aria-valuemax={MAX_LEVEL}
      aria-valuenow={spokenLevel}
      aria-valuetext={`${spokenLevel}, ${getLevelName(spokenLevel)}`}
      style={[styles.root, { paddingTop: gaugeWidth * 0.3 }]}
    >
      <Text
        variant="numeral"
        allowFontScaling={false}
        style={{ fontSize: valueSize, lineHeight: valueSize * 1.2 }}
      >
        {level}
      </Text>
      <Text
        variant="strong"
        allowFontScaling={false}
        style={{
          marginTop: gaugeWidth * 0.05,
          fontSize: nameSize,
          lineHeight: nameSize * 1.3,
          color: getLevelColor(level)
        }}
      >
        {getLevelName(level)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({ root: { ...StyleSheet.absoluteFill, alignItems: 'center' } })
