import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from 'react-native-gesture-handler'

import { formatDuration } from '../../../i18n/formatters'
import { LEVEL_BARS_HEIGHT, LevelBars } from './LevelBars'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP_COUNT = 20

/** The level history as a progress bar. `onDrag` gets the position under the finger, then null. */
export function SeekBar({ levels, durationMs, positionMs, onDrag, onSeek }) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const getPositionMs = ({ x }) => Math.min(1, Math.max(0, x / width)) * durationMs

  // The offsets leave a vertical drag to the scroll view.
  const panGesture = usePanGesture({
    testID: 'seekPan',
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: event => onDrag(getPositionMs(event)),
    onDeactivate: event => onSeek(getPositionMs(event)),
    onFinalize: () => onDrag(null)
  })
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: event => onSeek(getPositionMs(event))
  })
  const gesture = useCompetingGestures(panGesture, tapGesture)

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const stepMs = Math.max(1000, durationMs / ACCESSIBILITY_STEP_COUNT)
    onSeek(positionMs + (actionName === 'increment' ? stepMs : -stepMs))
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('detail.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={t('detail.player.positionText', {
          position: formatDuration(positionMs),
          duration: formatDuration(durationMs)
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.root}
      >
        <LevelBars levels={levels} width={width} progress={durationMs && positionMs / durationMs} />
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ root: { height: LEVEL_BARS_HEIGHT } })
