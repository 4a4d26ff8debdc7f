import { zodResolver } from '@hookform/resolvers/zod'
import { nanoid } from 'nanoid'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useDispatch, useStore } from 'react-redux'

import { clearNoteDraft, saveNote, selectNoteDraftValues, storeNoteDraft } from '../../store/notes'
import { createNoteFormSchema } from '../../tools/noteSchema'
import { getInitialNoteValues } from '../../tools/noteValues'
import { createTimestamp } from '../../tools/timestamps'

/** The current time of day, on `localDate` if that is given. */
function getDefaultStart(localDate) {
  const now = createTimestamp()
  return localDate ? createTimestamp(Date.parse(localDate + now.slice(10, 19))) : now
}

/**
 * The form state of the Note sheet. It starts from the draft of `params` if there is one, and keeps
 * that draft equal to its unsaved values. `storeNote(values)` rejects if the write fails.
 */
export function useNoteForm({ params, entry }) {
  const dispatch = useDispatch()
  const store = useStore()
  const [{ noteId, initialValues, draftValues, schema }] = useState(() => {
    const values = getInitialNoteValues({
      ...entry,
      defaultStart: getDefaultStart(params.localDate)
    })
    return {
      noteId: entry?.note?.id ?? nanoid(),
      initialValues: values,
      draftValues: selectNoteDraftValues(store.getState(), params),
      schema: createNoteFormSchema({
        initialValues: values,
        recording: entry?.recording,
        isNewWrittenEntry: !entry
      })
    }
  })

  const form = useForm({
    defaultValues: draftValues ?? initialValues,
    mode: 'onChange',
    resolver: zodResolver(schema)
  })
  const [hasChanges, setHasChanges] = useState(Boolean(draftValues))

  useEffect(() => {
    const subscription = form.watch(values => {
      const isChanged = Object.keys(values).some(
        field => String(values[field]) !== String(initialValues[field])
      )
      setHasChanges(isChanged)
      const draft = { params, values: { ...values, effectTags: [...values.effectTags] } }
      dispatch(isChanged ? storeNoteDraft(draft) : clearNoteDraft(params))
    })
    return () => subscription.unsubscribe()
  }, [dispatch, form, initialValues, params])

  const discardDraft = () => dispatch(clearNoteDraft(params))

  async function storeNote(values) {
    // Saving an untouched note must not change when it was last edited.
    if (!hasChanges) return
    const { recordingId } = params
    await dispatch(
      saveNote({ noteId, recordingId, values, fallbackStart: initialValues.noiseStart })
    )
    discardDraft()
  }

  return { form, hasChanges, storeNote, discardDraft }
}
