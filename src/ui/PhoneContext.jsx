import { createContext, useContext, useMemo } from 'react'

import { createFormatters } from '../i18n/formatters'

const PhoneContext = createContext(null)

/** Provides the services that components use directly, without the store. */
export function PhoneProvider({ services: { datePicker, locale }, children }) {
  const value = useMemo(
    () => ({ datePicker, locale, formatters: createFormatters(locale) }),
    [datePicker, locale]
  )
  return <PhoneContext value={value}>{children}</PhoneContext>
}

/** Returns `{ datePicker, locale, formatters }`. */
export const usePhone = () => useContext(PhoneContext)

export const useFormatters = () => usePhone().formatters
