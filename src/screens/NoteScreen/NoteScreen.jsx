import { useTranslation } from 'react-i18next'

import { useGetNoteContextQuery } from '../../store/notes'
import { QueryFallback } from '../../ui'
import { Screen } from '../components'
import { NoteForm } from './components/NoteForm'

const NO_PARAMS = {}

/**
 * Params: `recordingId` for a recording's note, `noteId` for a written entry, or neither for a new
 * written entry, which starts on `localDate` if that is given.
 */
export function NoteScreen({ route: { params = NO_PARAMS } }) {
  const { t } = useTranslation()
  const query = useGetNoteContextQuery({ entryId: params.recordingId ?? params.noteId })

  if (query.data) return <NoteForm params={params} {...query.data} />
  return (
    <Screen exit="close" title={t('note.title')}>
      <QueryFallback query={query} />
    </Screen>
  )
}
