// From the Unicode CLDR week data. The week starts on Monday in every other country.
const SUNDAY_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'

/** Returns the weekday index, where 0 is Monday, on which the country's week starts. */
export function getFirstWeekday(countryCode) {
  if (SUNDAY_COUNTRIES.split(' ').includes(countryCode)) return 6
  return SATURDAY_COUNTRIES.split(' ').includes(countryCode) ? 5 : 0
}

/** The seven weekday indexes in the country's order. */
export function listWeekdays(countryCode) {
  return Array.from({ length: 7 }, (_, index) => (getFirstWeekday(countryCode) + index) % 7)
}
