import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'

import { THEMES, ThemeProvider, useTheme } from '../../styles'
import { CalendarScreen } from '../CalendarScreen'
import { RecordScreen } from '../RecordScreen'
import { TabBar } from './TabBar'

const Tabs = createBottomTabNavigator()

export function TabNavigator() {
  const appTheme = useTheme()
  // The Record tab is used in a dark bedroom, so it and its tab bar ignore the appearance setting.
  const getTheme = route => (route.name === 'Record' ? THEMES.dark : appTheme)

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ThemeProvider theme={getTheme(route)}>{children}</ThemeProvider>
      )}
      tabBar={props => (
        <ThemeProvider theme={getTheme(props.state.routes[props.state.index])}>
          <TabBar {...props} />
        </ThemeProvider>
      )}
    >
      <Tabs.Screen name="Record" component={RecordScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
    </Tabs.Navigator>
  )
}
