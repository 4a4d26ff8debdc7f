import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Text } from '../../../ui'
import { useIsShortScreen } from '../useIsShortScreen'
import { GAUGE_ASPECT_RATIO, Gauge } from './Gauge'
import { MeterReading } from './MeterReading'
import { useMeterValues } from './useMeterValues'
import { Waveform } from './Waveform'

const MAXIMUM_GAUGE_WIDTH = 480

export function Meter({ isVisible }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isShortScreen = useIsShortScreen()
  const { level, heldLevel, recentLevels, scrollFraction } = useMeterValues(isVisible)
  const [area, setArea] = useState({ width: 0, height: 0 })
  const width = Math.min(area.width, area.height * GAUGE_ASPECT_RATIO, MAXIMUM_GAUGE_WIDTH)

  return (
    <View style={[styles.root, isShortScreen && styles.shortRoot]}>
      <View style={styles.gaugeArea} onLayout={event => setArea(event.nativeEvent.layout)}>
        <View style={[styles.gauge, { width, height: width / GAUGE_ASPECT_RATIO }]}>
          <Gauge level={level} heldLevel={heldLevel} />
          {isVisible && <MeterReading gaugeWidth={width} />}
        </View>
      </View>
      <View style={isShortScreen ? styles.shortWaveform : styles.waveform}>
        <Waveform recentLevels={recentLevels} scrollFraction={scrollFraction} />
      </View>
      <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.3}>
        {t('record.relativeScale')}
      </Text>
    </View>
  )
}

function createStyles({ spacing }) {
  return {
    root: { flexGrow: 1, gap: spacing(1), padding: spacing(2), paddingTop: spacing(2.5) },
    shortRoot: { gap: spacing(0.5), padding: spacing(1), paddingTop: spacing(1.5) },
    gaugeArea: { flexGrow: 4, minHeight: 132, alignItems: 'center', justifyContent: 'center' },
    gauge: { position: 'absolute' },
    waveform: { flexGrow: 1, minHeight: 48, maxHeight: 140 },
    shortWaveform: { flexGrow: 1, minHeight: 28 }
  }
}
