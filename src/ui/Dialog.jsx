import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'

import { useStyles } from '../styles'
import { Button } from './Button'
import { Text } from './Text'

/**
 * Mount it to show it. `actions` are the props of its buttons. Android back and a tap outside call
 * `onDismiss`; without that prop the dialog cannot be dismissed.
 */
export function Dialog({ title, message, actions, onDismiss, style, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('general.dismiss')}
        style={styles.frame}
        contentContainerStyle={[styles.surface, style]}
      >
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <Text variant="heading">{title}</Text>
            {Boolean(message) && <Text color="secondaryText">{message}</Text>}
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
    frame: { alignItems: 'center', padding: spacing(2) },
    surface: {
      width: '100%',
      maxWidth: 400,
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
