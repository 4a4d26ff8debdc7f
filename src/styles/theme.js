import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper'

import { darkColors } from './darkColors'
import { lightColors } from './lightColors'
import { FONTS } from './typography'

const SPACING_UNIT = 8

/** A Paper theme that also carries the app's own tokens, so that they pass through a Portal. */
function createTheme(colorScheme, paperTheme, colors) {
  return {
    ...paperTheme,
    colorScheme,
    colors: {
      ...paperTheme.colors,
      ...colors,
      backdrop: colors.scrim,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      surfaceVariant: colors.raisedSurface
    },
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    spacing: unitCount => unitCount * SPACING_UNIT,
    screenMargin: 2 * SPACING_UNIT,
    radii: { card: 20, field: 14, chip: 12, pill: 999 },
    touchTargetSize: 48,
    maxContentWidth: 640
  }
}

export const THEMES = {
  light: createTheme('light', MD3LightTheme, lightColors),
  dark: createTheme('dark', MD3DarkTheme, darkColors)
}
