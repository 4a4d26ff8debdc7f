import { getCountry, getLocales, uses24HourClock } from 'react-native-localize'

export function readLocale() {
  return {
    languageTag: getLocales()[0].languageTag,
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock()
  }
}
