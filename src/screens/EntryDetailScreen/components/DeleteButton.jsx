import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { deleteEntry } from '../../../store/recordings'
import { ConfirmDialog, IconButton } from '../../../ui'
import { openTab } from '../../components'

export function DeleteButton({ entry }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const [isConfirming, setIsConfirming] = useState(false)
  const kind = entry.recording ? 'recording' : 'written'

  async function handleConfirm() {
    setIsConfirming(false)
    if (!(await dispatch(deleteEntry(entry.id)))) return
    // The Record tab can open an entry from a toast, but has no list to return to.
    const wasOpenedFromTabs = navigation.getState().routes.at(-2).name === 'Tabs'
    if (wasOpenedFromTabs) openTab(navigation, 'Calendar')
    else navigation.goBack()
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        label={t('general.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t(`detail.delete.${kind}.title`)}
          message={t(`detail.delete.${kind}.body`)}
          confirmLabel={t('general.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
