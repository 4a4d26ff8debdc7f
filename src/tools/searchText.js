const COMBINING_MARKS = /[\u0300-\u036f]/g

// Characters that Unicode decomposition leaves unchanged, and the ASCII that a user types for them.
const REPLACEMENTS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"'
}
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g')

/** Removes the differences that search ignores: case, accents and the style of quotes. */
export function foldSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
}
