import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../styles'
import { Button } from './Button'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

/** `action` is the props of an optional button. */
export function Toast({ message, action, onDismiss }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  useAnnouncement(message)
  return (
    <View role="status" style={styles.root}>
      <Text variant="small" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>
        {action && <Button variant="text" {...action} />}
        <IconButton
          icon="close"
          iconSize={20}
          color="secondaryText"
          label={t('general.dismiss')}
          onPress={onDismiss}
        />
      </View>
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingLeft: spacing(2),
      paddingVertical: spacing(0.25),
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.raisedSurface
    },
    // A message that does not fit beside the buttons takes its own row.
    message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing(1), paddingRight: spacing(1) },
    buttons: { flexDirection: 'row', alignItems: 'center' }
  }
}
