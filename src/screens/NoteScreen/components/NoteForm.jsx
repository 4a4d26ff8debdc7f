import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDuration } from '../../../i18n/formatters'
import { selectIsCapturing } from '../../../store/capture'
import { RECORDING_COLOR, useStyles } from '../../../styles'
import { Button, Dot, FieldError, Text } from '../../../ui'
import { Screen, useDiscardPrompt, useElapsedMs } from '../../components'
import { useNoteForm } from '../useNoteForm'
import { NoteChoiceField } from './NoteChoiceField'
import { NoteTextField } from './NoteTextField'
import { NoteTimeFields } from './NoteTimeFields'
import { RepeatChoicesRow } from './RepeatChoicesRow'

/** `entry` is null for a new written entry. */
export function NoteForm({ params, entry, latestNote }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isCapturing = useSelector(selectIsCapturing)
  const { form, hasChanges, storeNote, discardDraft } = useNoteForm({ params, entry })
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const { errors, isSubmitted, isSubmitting } = form.formState
  const { discardDialog, closeWithoutPrompt } = useDiscardPrompt({
    hasChanges,
    title: t('note.discard.title'),
    message: t('note.discard.body'),
    onDiscard: discardDraft
  })

  async function handleSave(values) {
    try {
      await storeNote(values)
      closeWithoutPrompt()
    } catch {
      setHasSaveFailed(true)
    }
  }

  // The field that blocks saving can be out of view, so the footer says that one does.
  const isBlocked = isSubmitted && Object.keys(errors).length > 0

  return (
    <Screen
      layout="form"
      isTitleCentered
      hasRecordingBar={false}
      title={t(entry?.recording ? 'note.title' : 'note.writtenTitle')}
      leading={
        <Button variant="text" label={t('general.cancel')} onPress={() => navigation.goBack()} />
      }
      actions={isCapturing && <RecordingTimer />}
      footer={
        <>
          <FieldError message={isBlocked && t('note.errors.blocked')} />
          <FieldError message={hasSaveFailed && t('general.saveFailed')} />
          <Button
            isLarge
            label={t('general.save')}
            disabled={isSubmitting}
            onPress={form.handleSubmit(handleSave)}
          />
        </>
      }
    >
      <FormProvider {...form}>
        {latestNote && latestNote.id !== entry?.note?.id && <RepeatChoicesRow note={latestNote} />}
        <NoteTimeFields recording={entry?.recording} />
        <NoteChoiceField name="noiseType" />
        <NoteTextField name="description" />
        <NoteChoiceField name="room" />
        <NoteChoiceField name="loudness" />
        <NoteChoiceField name="effectTags" allowsSeveral />
        <NoteTextField name="effect" />
      </FormProvider>
      {discardDialog}
    </Screen>
  )
}

function RecordingTimer() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const elapsed = formatDuration(useElapsedMs())
  return (
    <View accessible role="timer" aria-label={t('record.bar', { elapsed })} style={styles.timer}>
      <Dot color={RECORDING_COLOR} />
      <Text variant="small" color="secondaryText" maxFontSizeMultiplier={1.3}>
        {elapsed}
      </Text>
    </View>
  )
}

function createStyles({ spacing }) {
  return {
    timer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing(0.75),
      paddingRight: spacing(1.5)
    }
  }
}
