import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectFirstNoteDraftParams } from '../../../store/notes'
import { Card, ListRow } from '../../../ui'

/** Leads back to a note that was half typed when the app was closed. */
export function DraftNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const params = useSelector(selectFirstNoteDraftParams)
  if (!params) return null

  return (
    <Card isFlush>
      <ListRow
        icon="note-edit-outline"
        iconColor="primary"
        title={t('record.draft')}
        onPress={() => navigation.navigate('Note', { ...params, colorScheme: 'dark' })}
      />
    </Card>
  )
}
