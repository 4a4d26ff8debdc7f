export { ThemeProvider, useTheme } from 'react-native-paper'

export * from './levelColors'
export * from './theme'
export * from './typography'
export * from './useIsNarrowLayout'
export * from './useStyles'
