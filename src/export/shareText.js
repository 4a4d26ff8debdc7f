import {
  describeEffect,
  describeInterruption,
  describePeriod,
  describePeriodLength,
  describeSilence,
  getLevelName,
  joinParts,
  listChoiceLabels
} from '../i18n/entryText'
import { formatDuration } from '../i18n/formatters'
import { i18n } from '../i18n/i18n'

const { t } = i18n

export function createShareSubject(entry, formatters) {
  return t('detail.shareText.subject', { date: formatters.formatWeekdayAndDate(entry.localDate) })
}

function listRecordingLines(recording, formatters) {
  const { durationMs, interruptionReason, peakLevel, silencedMs, startedAt } = recording
  const time = formatters.formatTime(startedAt)
  return [
    t('detail.shareText.recording', { time, duration: formatDuration(durationMs) }),
    peakLevel !== null && t('detail.shareText.peak', { peakLevel, name: getLevelName(peakLevel) }),
    interruptionReason && describeInterruption(interruptionReason),
    silencedMs > 0 && describeSilence(silencedMs)
  ]
}

/** The plain text of an entry that has a note, for the body of a message. */
export function createShareMessage(entry, formatters) {
  const { note, recording } = entry
  const period = joinParts([describePeriod(entry, formatters), describePeriodLength(entry)])
  const effect = describeEffect(note)
  const paragraphs = [
    [createShareSubject(entry, formatters), period],
    [joinParts(listChoiceLabels(note)), note.description],
    [effect && t('detail.shareText.effect', { effect })],
    recording ? listRecordingLines(recording, formatters) : []
  ]
  return paragraphs
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n')
}
