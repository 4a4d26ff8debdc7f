import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { exportDiary } from '../../store/exports'

/**
 * Runs one export at a time, and cancels it when the screen closes. `exportState` is null when idle,
 * `{ step, fraction }` while running, and `{ error }` after a failure. `closeExport` ends either.
 */
export function useDiaryExport() {
  const dispatch = useDispatch()
  const controllerRef = useRef(null)
  const [exportState, setExportState] = useState(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  function closeExport() {
    controllerRef.current?.abort()
    setExportState(null)
  }

  async function startExport(options) {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current

    function updateState(state) {
      if (!signal.aborted) setExportState(state)
    }

    updateState({ step: 'writing', fraction: 0 })
    try {
      await dispatch(exportDiary({ ...options, signal, onProgress: updateState }))
      updateState(null)
    } catch (error) {
      updateState({ error })
    }
  }

  return { exportState, startExport, closeExport }
}
