// Lengths are in points.
import { lightColors } from '../../styles/lightColors'

// File names in assets/pdf-fonts/, without the extension.
export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  title: 'RobotoSlab-SemiBold',
  emoji: 'NotoEmoji'
}

export const COLORS = {
  text: lightColors.text,
  secondaryText: lightColors.secondaryText,
  accent: lightColors.primary,
  rule: lightColors.outline,
  writingLine: '#8D92A0',
  panel: lightColors.background
}

// By shade index. Lightness falls at each step, so the order survives printing in black and white.
export const CHART_SHADES = ['#F0EFEA', '#C5CAEA', '#97A0DB', '#6674CA', COLORS.accent]

export const PAGE_MARGINS = { top: 44, side: 42, bottom: 58 }

function createTextStyle(font, size, lineHeight, color = COLORS.text) {
  return { font, size, lineHeight, color }
}

export const TEXT_STYLES = {
  title: createTextStyle(FONTS.title, 23, 29),
  subtitle: createTextStyle(FONTS.regular, 11.5, 16, COLORS.secondaryText),
  heading: createTextStyle(FONTS.title, 12.5, 21),
  figure: createTextStyle(FONTS.title, 15, 20),
  figureLabel: createTextStyle(FONTS.regular, 9, 12, COLORS.secondaryText),
  body: createTextStyle(FONTS.regular, 9.5, 13),
  strongBody: createTextStyle(FONTS.bold, 9.5, 13),
  secondaryBody: createTextStyle(FONTS.regular, 9.5, 13, COLORS.secondaryText),
  label: createTextStyle(FONTS.medium, 8, 13, COLORS.secondaryText),
  caption: createTextStyle(FONTS.regular, 8, 11),
  strongCaption: createTextStyle(FONTS.medium, 8, 11),
  secondaryCaption: createTextStyle(FONTS.regular, 8, 11, COLORS.secondaryText),
  fingerprint: createTextStyle(FONTS.regular, 7, 11)
}
