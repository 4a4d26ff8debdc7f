import { formatDuration, formatTimeSpan } from '../../i18n/formatters'
import { AUDIO_FORMATS } from '../../tools/audioFormats'
import { MIN_DURATION_MS, createNotice, createOpenAction } from '../recordings'

export function createSavedToast(recording, { hasNote, isAutoStop }) {
  const { id, format, durationMs, status, interruptionReason } = recording
  const duration = formatDuration(durationMs)
  if (status === 'missingFile') return createNotice('capture.fileMissing', id)
  if (interruptionReason) {
    const limit = formatTimeSpan(AUDIO_FORMATS[format].maxDurationMs)
    return createNotice(`capture.interrupted.${interruptionReason}`, id, { duration, limit })
  }
  if (isAutoStop) return createNotice('capture.autoStopped', id, { duration })

  const addNoteAction = {
    labelKey: 'capture.addNote',
    screen: 'EntryDetail',
    params: { entryId: id, opensNote: true }
  }
  return {
    messageKey: 'capture.saved',
    values: { duration },
    action: hasNote ? createOpenAction(id) : addNoteAction
  }
}

/** `durationMs` is what the recorder reported, which exceeds the file's if writing failed. */
export function createDiscardedToast({ durationMs, interruptionReason }, writtenEntryId) {
  const hasFailed = Boolean(interruptionReason) || durationMs >= 2 * MIN_DURATION_MS
  const messageKey = hasFailed ? 'capture.discarded.empty' : 'capture.discarded.tooShort'
  if (!writtenEntryId) return { messageKey, isPersistent: hasFailed }
  return {
    messageKey: `${messageKey}WithNote`,
    action: createOpenAction(writtenEntryId),
    isPersistent: hasFailed
  }
}
