import { useEffect, useState } from 'react'

import { MINUTE_MS, getToday } from '../../tools/timestamps'
import { useIsAppActive } from './useIsAppActive'

/** The phone's local date, kept current across midnight and a return to the foreground. */
export function useToday() {
  const isAppActive = useIsAppActive()
  const [today, setToday] = useState(getToday)

  useEffect(() => {
    if (!isAppActive) return
    setToday(getToday())
    const timer = setInterval(() => setToday(getToday()), MINUTE_MS)
    return () => clearInterval(timer)
  }, [isAppActive])

  return today
}
