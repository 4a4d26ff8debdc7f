import { FONTS } from './pdfStyles'

/** Resolves to the bytes of each font by name. `readAsset` is that of the Files service. */
export async function loadPdfFonts(readAsset) {
  const readFont = async name => [name, await readAsset(`pdf-fonts/${name}.ttf`)]
  return Object.fromEntries(await Promise.all(Object.values(FONTS).map(readFont)))
}
