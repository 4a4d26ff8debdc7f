import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { subscribeToLevels } from '../../store/capture'
import { useIsAppActive } from './useIsAppActive'

/**
 * Returns `selectValue(sample)` for the latest level sample, or `initialValue` before the first.
 * The component renders only when that value changes. `selectValue` must be a stable function.
 */
export function useLevelSample(selectValue, initialValue) {
  const dispatch = useDispatch()
  const isAppActive = useIsAppActive()
  const [value, setValue] = useState(initialValue)

  useEffect(() => {
    // In the background Android queues each render's view updates, and applies them all on return.
    if (!isAppActive) return
    let previousValue
    return dispatch(
      subscribeToLevels(sample => {
        const nextValue = selectValue(sample)
        if (nextValue !== previousValue) setValue(nextValue)
        previousValue = nextValue
      })
    )
  }, [dispatch, isAppActive, selectValue])

  return value
}

const selectWholeSecondsMs = ({ elapsedMs }) => Math.floor((elapsedMs ?? 0) / 1000) * 1000

/** The length of the recording in progress, updated once a second. */
export const useElapsedMs = () => useLevelSample(selectWholeSecondsMs, 0)
