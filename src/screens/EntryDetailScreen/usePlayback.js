import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { startPlayback } from '../../store/playback'

// Progress events stop short of the end, and an ADTS duration is an estimate. An end event earlier
// than this is a call, after which the position is kept.
const END_TOLERANCE_MS = 1000

/** Plays `recording` while the user has asked for it and the screen is focused. */
export function usePlayback({ id: recordingId, durationMs }) {
  const dispatch = useDispatch()
  const isFocused = useIsFocused()
  const [isPlaying, setIsPlaying] = useState(false)
  const [positionMs, setPositionMs] = useState(0)
  const positionRef = useRef(0)
  // A promise of the active playback's controls, or of null.
  const controlsRef = useRef(Promise.resolve(null))

  if (isPlaying && !isFocused) setIsPlaying(false)

  useEffect(() => {
    if (!isPlaying) return

    function onProgress(progressMs) {
      positionRef.current = Math.min(progressMs, durationMs)
      setPositionMs(positionRef.current)
    }

    function onEnd() {
      if (durationMs - positionRef.current < END_TOLERANCE_MS) onProgress(0)
      setIsPlaying(false)
    }

    async function startPlaying() {
      if (positionRef.current >= durationMs) onProgress(0)
      const controls = await dispatch(
        startPlayback({ recordingId, positionMs: positionRef.current, onProgress, onEnd })
      )
      if (!controls) setIsPlaying(false)
      return controls
    }

    async function stopPlaying(controls) {
      await controls?.stop()
      return null
    }

    // Chaining keeps a start from overtaking the previous stop.
    controlsRef.current = controlsRef.current.then(startPlaying)
    return () => {
      controlsRef.current = controlsRef.current.then(stopPlaying)
    }
  }, [dispatch, durationMs, isPlaying, recordingId])

  function seek(targetMs) {
    const clampedMs = Math.round(Math.min(durationMs, Math.max(0, targetMs)))
    positionRef.current = clampedMs
    setPositionMs(clampedMs)
    controlsRef.current.then(controls => controls?.seek(clampedMs))
  }

  return { isPlaying, positionMs, seek, togglePlayback: () => setIsPlaying(!isPlaying) }
}
