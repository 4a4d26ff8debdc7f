import { useCallback, useEffect, useRef } from 'react'

/** Returns `{ createSignal, abort }`. `abort`, and unmounting, abort every signal created so far. */
export function useAbortController() {
  const controllerRef = useRef(null)

  const createSignal = useCallback(
    () => (controllerRef.current ??= new AbortController()).signal,
    []
  )
  const abort = useCallback(() => {
    controllerRef.current?.abort()
    controllerRef.current = null
  }, [])

  useEffect(() => abort, [abort])
  return { createSignal, abort }
}
