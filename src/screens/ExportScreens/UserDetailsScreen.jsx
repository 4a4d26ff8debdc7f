import { zodResolver } from '@hookform/resolvers/zod'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import {
  MAX_USER_DETAIL_LENGTH,
  USER_DETAIL_FIELDS,
  userDetailsSchema
} from '../../export/userDetails'
import { saveDiarySetting, useGetDiarySettingsQuery } from '../../store/diary'
import { Button, FieldError, QueryFallback, Text, TextField } from '../../ui'
import { Screen, useDiscardPrompt } from '../components'

const INPUT_PROPS = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  address: { autoComplete: 'street-address', autoCapitalize: 'words', multiline: true },
  contact: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  noiseSource: { autoComplete: 'off', multiline: true },
  caseReference: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false },
  recipient: { autoComplete: 'off', autoCapitalize: 'words' }
}

export function UserDetailsScreen() {
  const { t } = useTranslation()
  const query = useGetDiarySettingsQuery()
  if (query.data) return <UserDetailsForm userDetails={query.data.userDetails} />
  return (
    <Screen title={t('export.details.title')} exit="close">
      <QueryFallback query={query} />
    </Screen>
  )
}

function UserDetailsForm({ userDetails }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: userDetails,
    mode: 'onChange',
    resolver: zodResolver(userDetailsSchema)
  })
  const { discardDialog, closeWithoutPrompt } = useDiscardPrompt({
    hasChanges: formState.isDirty,
    title: t('export.details.discardTitle'),
    message: t('export.details.discardBody')
  })

  async function saveDetails(values) {
    try {
      await dispatch(saveDiarySetting('userDetails', values))
      closeWithoutPrompt()
    } catch {
      setError('root', { message: t('general.saveFailed') })
    }
  }

  const footer = (
    <>
      <FieldError message={formState.errors.root?.message} />
      <Button isLarge label={t('general.save')} onPress={handleSubmit(saveDetails)} />
    </>
  )

  return (
    <Screen title={t('export.details.title')} exit="close" layout="form" footer={footer}>
      <Text color="secondaryText">{t('export.details.introduction')}</Text>
      {USER_DETAIL_FIELDS.map(name => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState: { error } }) => (
            <TextField
              {...INPUT_PROPS[name]}
              ref={field.ref}
              label={t(`export.details.labels.${name}`)}
              placeholder={t(`export.details.placeholders.${name}`)}
              value={field.value}
              error={
                error && t('export.details.tooLong', { maximumLength: MAX_USER_DETAIL_LENGTH })
              }
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
      ))}
      {discardDialog}
    </Screen>
  )
}
