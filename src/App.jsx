import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider as StoreProvider, useSelector } from 'react-redux'

import { i18n } from './i18n/i18n'
import { CrashScreen, LaunchScreen } from './screens/LaunchScreens'
import { RootNavigator } from './screens/navigation'
import { selectLaunch } from './store/launch'
import { THEMES, ThemeProvider } from './styles'
import { PhoneProvider } from './ui'

/** The entry point creates `services` and `store`, so both outlive this component. */
export function App({ store, services }) {
  return (
    <StoreProvider store={store}>
      <I18nextProvider i18n={i18n}>
        <PhoneProvider services={services}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider theme={THEMES.dark}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <AppContent />
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PhoneProvider>
      </I18nextProvider>
    </StoreProvider>
  )
}

function AppContent() {
  return useSelector(selectLaunch).status === 'ready' ? <RootNavigator /> : <LaunchScreen />
}
