import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'
import { useColorScheme } from 'react-native'
import { Portal } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectPreferences } from '../../store/preferences'
import { THEMES, ThemeProvider } from '../../styles'
import { EntryDetailScreen } from '../EntryDetailScreen'
import { EXPORT_ROUTES } from '../ExportScreens'
import { NoteScreen } from '../NoteScreen'
import { PatternsScreen } from '../PatternsScreen'
import { SearchScreen } from '../SearchScreen'
import { SETTINGS_ROUTES } from '../SettingsScreens'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'EntryDetail', component: EntryDetailScreen },
  { name: 'Note', component: NoteScreen, options: { presentation: 'modal' } },
  { name: 'Patterns', component: PatternsScreen },
  { name: 'Search', component: SearchScreen },
  ...EXPORT_ROUTES,
  ...SETTINGS_ROUTES
]

const selectAppearance = state => selectPreferences(state).appearance

export function RootNavigator() {
  const { t } = useTranslation()
  const appearance = useSelector(selectAppearance)
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance

  // A route's `colorScheme` param keeps a sheet that the Record tab opened dark.
  const getTheme = route => THEMES[route.params?.colorScheme ?? colorScheme]

  // An iOS sheet has its own safe area, and would cover a dialog that is hosted below it.
  const renderScreenLayout = ({ route, children }) => (
    <ThemeProvider theme={getTheme(route)}>
      <SafeAreaProvider>
        <Portal.Host>{children}</Portal.Host>
      </SafeAreaProvider>
    </ThemeProvider>
  )

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: THEMES[colorScheme].colors.background }
  }

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('general.appName') }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: getTheme(route).colors.background }
        })}
      >
        {ROUTES.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
