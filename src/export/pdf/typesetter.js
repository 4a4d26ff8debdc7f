import { LineWrapper } from 'pdfkit'

import { FONTS } from './pdfStyles'
import { isEmojiRun, splitEmojiRuns, toPrintableText } from './printableText'

// Noto Emoji's glyphs are larger than text of the same size.
const EMOJI_SCALE = 0.9
// Half of Roboto's cap height in ems, which centres capitals in their line.
const BASELINE_OFFSET_EM = 0.355

/** pdfkit's line breaking, with widths that allow for a second font. */
class MixedFontLineWrapper extends LineWrapper {
  constructor(document, options, measureWord) {
    super(document, options)
    this.wordWidth = measureWord
  }
}

/**
 * Measures, wraps and draws text in a style of TEXT_STYLES, switching fonts for emoji. A line is
 * `{ text, style }`, and may have `lead`, another line that is drawn before it on the same row.
 */
export function createTypesetter(document, selectColor) {
  const characterWidthsByStyle = new Map()
  const selectFont = style => document.font(style.font, style.size)
  const selectEmojiFont = style => document.font(FONTS.emoji, style.size * EMOJI_SCALE)

  // The text fonts have no kerning or ligatures, so the widths of their characters add up.
  function measureCharacters(text, style) {
    if (!characterWidthsByStyle.has(style)) characterWidthsByStyle.set(style, [])
    const characterWidths = characterWidthsByStyle.get(style)
    let width = 0
    for (let index = 0; index < text.length; index++) {
      const code = text.charCodeAt(index)
      characterWidths[code] ??= selectFont(style).widthOfString(text[index])
      width += characterWidths[code]
    }
    return width
  }

  function measureText(text, style) {
    let width = 0
    splitEmojiRuns(text).forEach((run, index) => {
      width += isEmojiRun(index)
        ? selectEmojiFont(style).widthOfString(run)
        : measureCharacters(run, style)
    })
    return width
  }

  function wrapParagraph(paragraph, style, width, indent) {
    if (measureText(paragraph, style) <= width - indent) return [{ text: paragraph, style }]

    const lines = []
    const options = { width, indent, height: Infinity }
    const wrapper = new MixedFontLineWrapper(document, options, word => measureText(word, style))
    wrapper.on('line', text => lines.push({ text: text.trimEnd(), style }))
    wrapper.wrap(paragraph, options)
    return lines
  }

  /** Returns the lines of any `text`, including the user's. Empty text has none. */
  function wrapText(text, style, width) {
    if (!text) return []
    return toPrintableText(text)
      .split('\n')
      .flatMap(paragraph => wrapParagraph(paragraph, style, width, 0))
  }

  /** Returns the lines of one paragraph of the app's own `text`, which follows the line `lead`. */
  function wrapTextAfter(lead, text, style, width) {
    const indent = measureText(lead.text, lead.style)
    const [firstLine, ...otherLines] = wrapParagraph(text, style, width, indent)
    return [{ ...firstLine, lead }, ...otherLines]
  }

  /** Draws printable `text` on the one line whose top is `y`. */
  function drawText(text, style, x, y) {
    const baselineY = y + Math.round(style.lineHeight / 2 + style.size * BASELINE_OFFSET_EM)
    selectColor(style.color)
    document.x = x
    splitEmojiRuns(text).forEach((run, index) => {
      if (!run) return
      if (isEmojiRun(index)) selectEmojiFont(style)
      else selectFont(style)
      document.text(run, document.x, baselineY, { lineBreak: false, baseline: 'alphabetic' })
    })
  }

  function drawRightAlignedText(text, style, right, y) {
    drawText(text, style, right - measureText(text, style), y)
  }

  function drawLines(lines, x, top) {
    let y = top
    for (const { text, style, lead } of lines) {
      if (lead) drawText(lead.text, lead.style, x, y)
      drawText(text, style, lead ? document.x : x, y)
      y += style.lineHeight
    }
  }

  return { measureText, wrapText, wrapTextAfter, drawText, drawRightAlignedText, drawLines }
}

export const measureLines = lines => lines.reduce((sum, line) => sum + line.style.lineHeight, 0)
