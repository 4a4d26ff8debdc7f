// Each weight is its own family, named after its PostScript name, which both platforms resolve.
export const FONTS = {
  light: 'Roboto-Light',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  slab: 'RobotoSlab-SemiBold'
}

const defineVariant = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums']
})

export const TEXT_VARIANTS = {
  numeral: defineVariant(FONTS.light, 36, 42),
  headline: defineVariant(FONTS.slab, 25, 32),
  title: defineVariant(FONTS.slab, 22, 28),
  heading: defineVariant(FONTS.slab, 19, 25),
  strong: defineVariant(FONTS.medium, 16, 22),
  body: defineVariant(FONTS.regular, 16, 22),
  control: defineVariant(FONTS.medium, 15, 20),
  small: defineVariant(FONTS.regular, 14, 20),
  label: defineVariant(FONTS.medium, 13, 18),
  caption: defineVariant(FONTS.regular, 12, 16),
  tag: { ...defineVariant(FONTS.bold, 11, 14), letterSpacing: 0.4 }
}
