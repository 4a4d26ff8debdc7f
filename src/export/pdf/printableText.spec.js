import fc from 'fast-check'
import { create as parseFont } from 'fontkit'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { FONTS } from './pdfStyles'
import { isPrintable, splitEmojiRuns, toPrintableText } from './printableText'

function loadFont(name) {
  const bytes = readFileSync(path.join(__dirname, `../../../assets/pdf-fonts/${name}.ttf`))
  return parseFont(new Uint8Array(bytes))
}

it.each([
  ['composes decomposed accents', 'Cafe\u0301 Vie\u0323\u0302t', 'Café Việt'],
  ['converts every kind of line break', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
  ['converts tabs and control characters to spaces', 'a\tb\0c', 'a b c'],
  ['removes invisible formatting', 'a\u200Eb\u00ADc\uFEFFd\u200De', 'abcde'],
  ['removes variation selectors', '❤️ ©️', '❤ ©']
])('%s', (_, text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText)
  expect(isPrintable(text)).toBe(true)
})

it.each([
  ['a sentence', 'He said: بہت شور ہے, رات بھر. Then left', 'He said: [text not shown]. Then left'],
  ['each line', '太吵了\n睡不着', '[text not shown]\n[text not shown]'],
  ['text on each side of an emoji', 'ਰੌਲਾ😡ਰੌਲਾ', '[text not shown]😡[text not shown]'],
  ['half of a surrogate pair', 'a\uD83Db', 'a[text not shown]b']
])('puts one marker in place of %s', (_, text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText)
  expect(isPrintable(text)).toBe(false)
})

it.each([
  ['a skin tone', '👍🏽'],
  ['a variation selector', '❤️'],
  ['a joined sequence', '🤦🏻‍♀️'],
  ['a keycap', '1️⃣'],
  ['a country flag', '🇵🇱'],
  ['a subdivision flag', '🏴󠁧󠁢󠁷󠁬󠁳󠁿']
])('draws an emoji with %s as one glyph', (_, emoji) => {
  const [before, run, after] = splitEmojiRuns(toPrintableText(`a${emoji}b`))
  expect([before, after]).toEqual(['a', 'b'])
  expect(loadFont(FONTS.emoji).layout(run).glyphs).toHaveLength(1)
})

it('keeps the rest of a keycap in the emoji font after a line break', () => {
  expect(splitEmojiRuns('\u20E3b')).toEqual(['', '\u20E3', 'b'])
})

it('leaves no character that its font would draw as a blank box', () => {
  const fonts = [loadFont(FONTS.regular), loadFont(FONTS.emoji)]
  const toCharacter = codePoint => String.fromCodePoint(codePoint)
  const unit = fc.oneof(
    fc.integer({ min: 0, max: 0x3100 }).map(toCharacter),
    fc.integer({ min: 0x1f000, max: 0x1faff }).map(toCharacter),
    fc.constantFrom('\u200D', '\uFE0F', '\u20E3', '\u{e0067}', '1')
  )
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const runs = splitEmojiRuns(toPrintableText(text).replaceAll('\n', ' '))
      const glyphs = runs.flatMap((run, index) => fonts[index % 2].layout(run).glyphs)
      expect(glyphs.map(glyph => glyph.id)).not.toContain(0)
    }),
    { seed: 1, numRuns: 1000 }
  )
})
