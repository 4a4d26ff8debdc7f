// Writes the PDF's text fonts to assets/pdf-fonts/, and the code points that the PDF can print to
// src/export/pdf/fontCoverage.json. NotoEmoji.ttf is not generated: it keeps its shaping tables,
// which form flags, keycaps and joined emoji.
import { readFile, writeFile } from 'node:fs/promises'
import { create as parseFont } from 'fontkit'
import subsetFont from 'subset-font'

const TEXT_FONT_NAMES = ['Roboto-Regular', 'Roboto-Medium', 'Roboto-Bold', 'RobotoSlab-SemiBold']

// Shaping is the slowest part of pdfkit's text layout, and these scripts do not need it.
const SHAPING_TABLES = ['GDEF', 'GPOS', 'GSUB']

const resolvePath = relativePath => new URL(`../${relativePath}`, import.meta.url)

async function readCodePoints(fontName) {
  const font = parseFont(await readFile(resolvePath(`assets/pdf-fonts/${fontName}.ttf`)))
  return font.characterSet.filter(
    codePoint => codePoint >= 0x20 && font.hasGlyphForCodePoint(codePoint)
  )
}

/** Returns the contents of a regular expression character class, for the `u` flag. */
function formatCharacterClass(codePoints) {
  const codePointSet = new Set(codePoints)
  const escapeCodePoint = codePoint => `\\u{${codePoint.toString(16)}}`
  return codePoints
    .map(codePoint => {
      if (!codePointSet.has(codePoint - 1)) return escapeCodePoint(codePoint)
      return codePointSet.has(codePoint + 1) ? '' : `-${escapeCodePoint(codePoint)}`
    })
    .join('')
}

for (const fontName of TEXT_FONT_NAMES) {
  const subset = await subsetFont(await readFile(resolvePath(`assets/fonts/${fontName}.ttf`)), '', {
    keepAllGlyphs: true,
    noHinting: true,
    dropTables: SHAPING_TABLES
  })
  await writeFile(resolvePath(`assets/pdf-fonts/${fontName}.ttf`), subset)
}

// User text is always set in the regular font.
const textCodePoints = await readCodePoints('Roboto-Regular')
const emojiCodePoints = (await readCodePoints('NotoEmoji')).filter(codePoint => {
  const character = String.fromCodePoint(codePoint)
  return /\p{Emoji}/u.test(character) || /\p{So}/u.test(character)
})
const coverage = {
  text: formatCharacterClass(textCodePoints),
  emoji: formatCharacterClass(emojiCodePoints.filter(point => !textCodePoints.includes(point)))
}
await writeFile(
  resolvePath('src/export/pdf/fontCoverage.json'),
  `${JSON.stringify(coverage, null, 2)}\n`
)
