import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

const styleSheetsByFactory = new WeakMap()

/** Returns the styles that the module-level `createStyles(theme)` defines, built once a theme. */
export function useStyles(createStyles) {
  const theme = useTheme()
  if (!styleSheetsByFactory.has(createStyles)) styleSheetsByFactory.set(createStyles, {})
  const styleSheets = styleSheetsByFactory.get(createStyles)
  return (styleSheets[theme.colorScheme] ??= StyleSheet.create(createStyles(theme)))
}
