import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView, View, useWindowDimensions } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Text } from './Text'

const MAXIMUM_WIDTH = 400
const MINIMUM_SIDE_MARGIN = 16

/**
 * Mount it to show it. `actions` are the props of its buttons. Android back and a tap outside call
 * `onDismiss`; without that prop the dialog cannot be dismissed.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  // Paper's iOS surface applies `maxWidth` only to its inner view, so the width is computed.
  const width = Math.min(MAXIMUM_WIDTH, useWindowDimensions().width - 2 * MINIMUM_SIDE_MARGIN)

  // A Portal is not a window, so the keyboard would stay open over the buttons.
  useEffect(() => {
    Keyboard.dismiss()
  }, [])

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('general.dismiss')}
        style={styles.frame}
        contentContainerStyle={[styles.surface, { width }]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView persistentScrollbar tabIndex={0} contentContainerStyle={styles.content}>
            <Text variant="heading">{title}</Text>
            {Boolean(message) && (
              <Text color="secondaryText" maxFontSizeMultiplier={1.5}>
                {message}
              </Text>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        </View>
      </Modal>
    </Portal>
  )
}

function createStyles({ colors, colorScheme, spacing }) {
  return {
    frame: { alignItems: 'center', paddingVertical: spacing(2) },
    surface: {
      maxHeight: '100%',
      borderRadius: 28,
      backgroundColor: colorScheme === 'dark' ? colors.raisedSurface : colors.surface
    },
    dialog: { flexShrink: 1, paddingTop: spacing(3) },
    content: { gap: spacing(1.5), paddingHorizontal: spacing(3) },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing(1),
      padding: spacing(1.5)
    }
  }
}
