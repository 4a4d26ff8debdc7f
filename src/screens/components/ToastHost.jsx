import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectVisibleToast } from '../../store/toasts'
import { THEMES, ThemeProvider, useStyles } from '../../styles'
import { Toast } from '../../ui'

const TOAST_TIMEOUT_MS = 8000

/** Shows the store's current toast. Only the focused screen mounts one. */
export function ToastHost() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const toast = useSelector(selectVisibleToast)

  useEffect(() => {
    if (!toast || toast.isPersistent) return
    const timer = setTimeout(() => dispatch(dismissToast(toast.id)), TOAST_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [dispatch, toast])

  if (!toast) return null

  const handleDismiss = () => dispatch(dismissToast(toast.id))

  function handleAction() {
    handleDismiss()
    navigation.navigate(toast.action.screen, toast.action.params)
  }

  return (
    <View style={styles.root}>
      {/* Dark in both themes, to stand out from the cards below it. */}
      <ThemeProvider theme={THEMES.dark}>
        <Toast
          message={t(toast.messageKey, toast.values)}
          action={toast.action && { label: t(toast.action.labelKey), onPress: handleAction }}
          onDismiss={handleDismiss}
        />
      </ThemeProvider>
    </View>
  )
}

function createStyles({ screenMargin, spacing }) {
  return {
    root: { position: 'absolute', left: screenMargin, right: screenMargin, bottom: spacing(1) }
  }
}
