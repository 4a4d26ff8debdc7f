// Wording that the export's documents and screens share.
import { i18n } from '../i18n/i18n'

const { t } = i18n

/** "1 to 31 January 2027" within one month, where the locale puts the day first. */
export function describeRange({ fromDate, toDate }, { formatDate }) {
  const to = formatDate(toDate)
  if (fromDate === toDate) return to

  const isOneMonth = fromDate.slice(0, 7) === toDate.slice(0, 7)
  const from = isOneMonth && /^\d/.test(to) ? Number(fromDate.slice(8)) : formatDate(fromDate)
  return t('general.span', { from, to })
}

/** "Noise diary, 1 to 31 January 2027" */
export function describeDiary(range, formatters) {
  return t('pdf.documentTitle', { range: describeRange(range, formatters) })
}

/** `["13 recordings", "3 written entries"]`, without a kind whose count is 0. */
export function listCountLabels({ recordingCount, writtenEntryCount }) {
  return [
    recordingCount > 0 && t('general.recordingCount', { count: recordingCount }),
    writtenEntryCount > 0 && t('general.writtenEntryCount', { count: writtenEntryCount })
  ].filter(Boolean)
}
