import { useEffect } from 'react'
import { Easing, useSharedValue, withSequence, withTiming } from 'react-native-reanimated'
import { useDispatch, useSelector } from 'react-redux'

import { subscribeToLevels } from '../../../store/capture'
import { selectPreferences } from '../../../store/preferences'
import { createPeakHold } from '../../../tools/peakHold'

const SAMPLE_INTERVAL_MS = 100
// Reanimated skips a timing animation when the phone's reduced motion setting is on.
const BETWEEN_SAMPLES = { duration: SAMPLE_INTERVAL_MS, easing: Easing.linear }

export const WAVEFORM_SAMPLE_COUNT = 5000 / SAMPLE_INTERVAL_MS

const selectPeakHoldMs = state => selectPreferences(state).meterPeakHoldMs

/**
 * Feeds level samples to shared values while `isVisible`, without a render. `scrollFraction` falls
 * from 1 to 0 between two samples.
 */
export function useMeterValues(isVisible) {
  const dispatch = useDispatch()
  const peakHoldMs = useSelector(selectPeakHoldMs)
  const level = useSharedValue(0)
  const heldLevel = useSharedValue(0)
  const recentLevels = useSharedValue([])
  const scrollFraction = useSharedValue(0)

  useEffect(() => {
    if (!isVisible) return
    const holdPeak = createPeakHold(peakHoldMs / SAMPLE_INTERVAL_MS)
    let levels = new Array(WAVEFORM_SAMPLE_COUNT).fill(0)
    return dispatch(
      subscribeToLevels(sample => {
        levels = [...levels.slice(1), sample.level]
        recentLevels.set(levels)
        level.set(withTiming(sample.level, BETWEEN_SAMPLES))
        heldLevel.set(withTiming(holdPeak(sample.level), BETWEEN_SAMPLES))
        scrollFraction.set(
          withSequence(withTiming(1, { duration: 0 }), withTiming(0, BETWEEN_SAMPLES))
        )
      })
    )
  }, [dispatch, heldLevel, isVisible, level, peakHoldMs, recentLevels, scrollFraction])

  return { level, heldLevel, recentLevels, scrollFraction }
}
