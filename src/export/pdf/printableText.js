// What the bundled fonts can print. This module does not load pdfkit or a font.
import { i18n } from '../../i18n/i18n'
import coverage from './fontCoverage.json'

const { t } = i18n

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g
// eslint-disable-next-line no-control-regex
const CONTROL_OR_WIDE_SPACE = /[\u0000-\u0009\u000E-\u001F\u007F-\u009F\u205F\u3000]/g
const NARROW_NO_BREAK_SPACE = /\u202F/g
// Soft hyphen, direction marks, non-joiner, word joiner, byte order mark and variation selectors.
const INVISIBLE =
  /[\u00AD\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\uFE00-\uFE0F]/g

const JOINER = '\u200D'
// The base is optional, because breaking an over-long word can leave it on the previous line.
const KEYCAP = '[#*0-9]?\u20E3'
const FLAG_TAGS = '[\\u{e0030}-\\u{e0039}\\u{e0061}-\\u{e007a}\\u{e007f}]*'
const EMOJI = `(?:${KEYCAP}|[${coverage.emoji}]${FLAG_TAGS})`
// The capture group makes `split` return the emoji runs at the odd indexes.
const EMOJI_RUN = new RegExp(`(${EMOJI}(?:${JOINER}?${EMOJI})*)`, 'u')

const NOT_IN_TEXT_FONT = `[^\\n${coverage.text}]`
const NON_TEXT_CHARACTER = new RegExp(NOT_IN_TEXT_FONT, 'u')
// Includes the spaces and punctuation between words, so that a sentence gets one marker.
const UNPRINTABLE_RUN = new RegExp(`${NOT_IN_TEXT_FONT}(?:[ ,.!?]*${NOT_IN_TEXT_FONT})*`, 'gu')

const PLAIN_ASCII = /^[ -~]*$/

function normalizeText(text) {
  return text
    .replace(LINE_BREAK, '\n')
    .replace(CONTROL_OR_WIDE_SPACE, ' ')
    .replace(NARROW_NO_BREAK_SPACE, '\u00A0')
    .replace(INVISIBLE, '')
    .normalize('NFC')
}

/** Splits `text` so that the even indexes are for the text font and the odd ones are emoji. */
export function splitEmojiRuns(text) {
  return NON_TEXT_CHARACTER.test(text) ? text.split(EMOJI_RUN) : [text]
}

export const isEmojiRun = runIndex => runIndex % 2 === 1

function replaceUnprintableRuns(text, replaceRun) {
  return splitEmojiRuns(normalizeText(text))
    .map((run, index) =>
      isEmojiRun(index) ? run : run.replaceAll(JOINER, '').replace(UNPRINTABLE_RUN, replaceRun)
    )
    .join('')
}

/** Normalises `text`, and puts a marker in place of each run of characters that no font has. */
export function toPrintableText(text) {
  if (PLAIN_ASCII.test(text)) return text
  return replaceUnprintableRuns(text, () => t('pdf.originalText.marker'))
}

/** Whether `toPrintableText(text)` needs no marker. */
export function isPrintable(text) {
  if (PLAIN_ASCII.test(text)) return true
  let markerCount = 0
  replaceUnprintableRuns(text, () => markerCount++)
  return markerCount === 0
}
