import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useGetEntryQuery } from '../../store/diary'
import { checkAudioFile } from '../../store/recordings'
import { EmptyState, QueryFallback } from '../../ui'
import { Screen, openTab } from '../components'
import { EntryDetail } from './components/EntryDetail'

/** Params: `entryId`, and `opensNote` to open the Note sheet over a recording that was just saved. */
export function EntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { entryId, opensNote } = route.params
  const query = useGetEntryQuery(entryId)
  const entry = query.currentData
  const recordingId = entry?.recording?.id

  useEffect(() => {
    if (recordingId) dispatch(checkAudioFile(recordingId))
  }, [dispatch, recordingId])

  useEffect(() => {
    if (opensNote) navigation.navigate('Note', { recordingId: entryId, colorScheme: 'dark' })
  }, [entryId, navigation, opensNote])

  if (entry) return <EntryDetail key={entry.id} entry={entry} />
  return (
    <Screen>
      {entry === null ? (
        <EmptyState
          icon="file-remove-outline"
          title={t('detail.gone.title')}
          actions={[
            { label: t('detail.gone.action'), onPress: () => openTab(navigation, 'Calendar') }
          ]}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  )
}
