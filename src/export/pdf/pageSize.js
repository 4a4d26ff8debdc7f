// The regions that use US Letter, from the Unicode CLDR's `paperSize` data.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export const getPageSize = countryCode => (LETTER_REGIONS.includes(countryCode) ? 'LETTER' : 'A4')
