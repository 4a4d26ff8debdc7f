import { i18n } from '../i18n/i18n'
import { describeDiary } from './exportText'
import { isPrintable } from './pdf/printableText'
import { encodeTextFile } from './textFile'
import { USER_DETAIL_FIELDS } from './userDetails'

const { t } = i18n

export function hasUnprintableNote({ note }) {
  return Boolean(note) && !(isPrintable(note.description) && isPrintable(note.effect))
}

/** `userDetails` is null when the user leaves them out. */
export function listUnprintableDetailFields(userDetails) {
  return userDetails ? USER_DETAIL_FIELDS.filter(field => !isPrintable(userDetails[field])) : []
}

const formatField = (label, text) => text && `${label}:\n${text}`

function formatEntry({ localDate, note }, number, formatters) {
  const date = formatters.formatWeekdayAndDate(localDate)
  return [
    t('pdf.originalText.entry', { number, date }),
    formatField(t('pdf.entries.noise'), note.description),
    formatField(t('pdf.entries.effect'), note.effect)
  ]
    .filter(Boolean)
    .join('\n')
}

/** Returns a text file with each note and detail that the PDF cannot print in full, or null. */
export function createOriginalTextFile({ range, entries, userDetails }, formatters) {
  const sections = [
    ...listUnprintableDetailFields(userDetails).map(field =>
      formatField(t(`export.details.labels.${field}`), userDetails[field])
    ),
    ...entries.flatMap((entry, index) =>
      hasUnprintableNote(entry) ? [formatEntry(entry, index + 1, formatters)] : []
    )
  ]
  if (sections.length === 0) return null

  const introduction = `${describeDiary(range, formatters)}\n${t('pdf.originalText.fileIntroduction')}`
  return encodeTextFile(`${[introduction, ...sections].join('\n\n')}\n`)
}
