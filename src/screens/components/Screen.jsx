import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StatusBar, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles'
import { IconButton, TopBar } from '../../ui'
import { RecordingBar } from './RecordingBar'
import { ToastHost } from './ToastHost'

const EXIT_ICONS = { back: 'arrow-left', close: 'close' }
// Keeps the lower edge of the focused field clear of the footer.
const KEYBOARD_GAP = 40

/**
 * The frame of every screen: safe areas, top bar, recording bar, body, toasts and footer.
 *
 * - `exit` is 'back', 'close' or null. `leading` replaces its button.
 * - `layout` is 'scroll' (a padded column), 'form' (the same, avoiding the keyboard) or 'fill' (for
 *   a screen that has its own list, padded with `useListContentStyle`).
 * - `footer` holds the main action and never scrolls away.
 * - `isTab` leaves the bottom safe area to the tab bar.
 */
export function Screen({
  exit = 'back',
  leading,
  layout = 'scroll',
  footer,
  isTab,
  hasRecordingBar = true,
  children,
  ...topBarProps
}) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colorScheme } = useTheme()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  const paddingBottom = isTab ? 0 : insets.bottom
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom
  }
  const exitButton = exit && (
    <IconButton
      icon={EXIT_ICONS[exit]}
      label={t(`general.${exit}`)}
      onPress={() => navigation.goBack()}
    />
  )

  return (
    <View style={[styles.root, safeAreaStyle]}>
      {isFocused && (
        <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      <View style={styles.column}>
        <TopBar leading={leading ?? exitButton} {...topBarProps} />
        {hasRecordingBar && isFocused && <RecordingBar />}
        <View style={styles.body}>
          {layout === 'fill' && children}
          {layout === 'scroll' && (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={[styles.content, !footer && styles.contentWithoutFooter]}
            >
              {children}
            </ScrollView>
          )}
          {layout === 'form' && (
            <KeyboardAwareScrollView
              bottomOffset={footerHeight + KEYBOARD_GAP}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </KeyboardAwareScrollView>
          )}
          {isFocused && <ToastHost />}
        </View>
        {footer && (
          <KeyboardStickyView enabled={layout === 'form'} offset={{ opened: paddingBottom }}>
            <View
              style={styles.footer}
              onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  )
}

/** The `contentContainerStyle` of a list in a Screen whose layout is 'fill'. */
export function useListContentStyle() {
  return useStyles(createStyles).listContent
}

function createStyles({ colors, maxContentWidth, screenMargin, spacing }) {
  const listContent = { paddingHorizontal: screenMargin, paddingBottom: spacing(0.75) }
  return {
    root: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
    column: { flex: 1, width: '100%', maxWidth: maxContentWidth },
    body: { flex: 1 },
    listContent,
    content: { ...listContent, flexGrow: 1, gap: spacing(1.5), paddingTop: spacing(0.5) },
    contentWithoutFooter: { paddingBottom: screenMargin },
    footer: {
      gap: spacing(1),
      paddingHorizontal: screenMargin,
      paddingTop: spacing(0.75),
      paddingBottom: spacing(1.5),
      backgroundColor: colors.background
    }
  }
}
