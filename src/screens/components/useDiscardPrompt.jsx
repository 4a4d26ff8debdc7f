import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmDialog } from '../../ui'

/**
 * Asks before a form with unsaved changes closes by any means: a button, Android back or the iOS
 * swipe. Render `discardDialog`. After a successful save, call `closeWithoutPrompt`.
 */
export function useDiscardPrompt({ hasChanges, title, message, onDiscard }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const [isClosing, setIsClosing] = useState(false)

  usePreventRemove(hasChanges && !isClosing, ({ data }) => setBlockedAction(data.action))

  useEffect(() => {
    if (isClosing) navigation.goBack()
  }, [isClosing, navigation])

  function handleDiscard() {
    onDiscard?.()
    navigation.dispatch(blockedAction)
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={title}
      message={message}
      cancelLabel={t('general.keepEditing')}
      confirmLabel={t('general.discard')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={handleDiscard}
    />
  )
  return { discardDialog, closeWithoutPrompt: () => setIsClosing(true) }
}
