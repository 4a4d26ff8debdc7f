import { getMockDevice } from './mockDevice'

export const getLocales = () => [{ languageTag: getMockDevice().locale.languageTag }]
export const getCountry = () => getMockDevice().locale.countryCode
export const uses24HourClock = () => getMockDevice().locale.uses24HourClock
