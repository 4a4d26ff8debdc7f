import { useEffect, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  applyRestore,
  discardRestore,
  prepareRestore,
  selectRestoreState
} from '../../../store/backup'
import { useAbortController } from './useAbortController'

/** Returns the restore's state and its actions. Unmounting discards a backup that is only staged. */
export function useRestore() {
  const dispatch = useDispatch()
  const state = useSelector(selectRestoreState)
  const stagedBackupRef = useRef(null)
  const { createSignal, abort } = useAbortController()

  useEffect(() => () => dispatch(discardRestore(stagedBackupRef.current)), [dispatch])

  async function chooseFile() {
    const stagedBackup = await dispatch(prepareRestore({ signal: createSignal() }))
    if (stagedBackup) stagedBackupRef.current = stagedBackup
  }

  return {
    state,
    chooseFile,
    abort,
    apply: () => dispatch(applyRestore(stagedBackupRef.current))
  }
}
