// The wording of an entry and of the diary's figures, shared by the screens, shared notes and exports.
import { getReportedPeriod } from '../tools/entryPeriods'
import { getLevelBand } from '../tools/levels'
import { DAY_MS, getLocalDate } from '../tools/timestamps'
import { formatTimeSpan } from './formatters'
import { i18n } from './i18n'

const { t } = i18n

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = parts => parts.filter(Boolean).join(' · ')

export const getChoiceLabel = (field, key) => t(`choices.${field}.${key}`)

export const getLevelName = level => t(`general.levelBands.${getLevelBand(level)}`)

/** The labels of the note's type, room and loudness, where chosen. */
export function listChoiceLabels(note) {
  return ['noiseType', 'room', 'loudness']
    .filter(field => note[field])
    .map(field => getChoiceLabel(field, note[field]))
}

export const listEffectLabels = note =>
  note.effectTags.map(key => getChoiceLabel('effectTags', key))

/** The chosen effects as sentences, then the user's own words. Empty if there is neither. */
export function describeEffect(note) {
  const sentences = listEffectLabels(note).map(label => `${label}.`)
  return [...sentences, note.effect].join(' ').trim()
}

/** The time alone on `localDate`, with the weekday within a week of it, else with the date. */
export function describeTime(timestamp, localDate, formatters) {
  const distanceMs = Math.abs(Date.parse(getLocalDate(timestamp)) - Date.parse(localDate))
  if (distanceMs === 0) return formatters.formatTime(timestamp)
  if (distanceMs >= 7 * DAY_MS) return formatters.formatDayAndTime(timestamp)
  return `${formatters.formatShortWeekday(timestamp)} ${formatters.formatTime(timestamp)}`
}

/** "Fri 23:50 to 04:30" for a Saturday entry, "Since 23:50, still going" or "At 23:50". */
export function describePeriod(entry, formatters) {
  const { start, end } = getReportedPeriod(entry)
  const from = describeTime(start, entry.localDate, formatters)
  const to = end && describeTime(end, entry.localDate, formatters)
  if (to && to !== from) return t('general.span', { from, to })
  return t(entry.note?.isOngoing ? 'general.period.ongoing' : 'general.period.noEnd', { from })
}

/** "4 h 40 min", or null if the reported period has no end. */
export function describePeriodLength(entry) {
  const { start, end } = getReportedPeriod(entry)
  return end && formatTimeSpan(Date.parse(end) - Date.parse(start))
}

export const describeInterruption = reason => t(`general.interruptions.${reason}`)

export function describeSilence(silencedMs) {
  return t('general.silenced', { duration: formatTimeSpan(silencedMs) })
}

/** "23:00–07:00" */
export function describeNightHours({ nightStartHour, nightEndHour }, { formatHour }) {
  return `${formatHour(nightStartHour)}–${formatHour(nightEndHour)}`
}

/** One sentence, without a full stop, for the `likelyWindow` of `summarizeDiary`. */
export function describeLikelyWindow(likelyWindow, { formatHour, formatWeekdayIndex }) {
  const { startWeekday, startHour, endWeekday, endHour } = likelyWindow
  if (startWeekday === endWeekday && startHour === endHour) return t('patterns.likelyAtAllHours')

  const startDay = startWeekday === undefined ? '' : `${formatWeekdayIndex(startWeekday)} `
  const endDay = startWeekday === endWeekday ? '' : `${formatWeekdayIndex(endWeekday)} `
  return t('patterns.likelyWindow', {
    from: startDay + formatHour(startHour),
    to: endDay + formatHour(endHour)
  })
}
