import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch } from 'react-redux'

import { saveDiarySetting } from '../../../store/diary'
import { useStyles } from '../../../styles'
import { Dialog, FieldError, IconButton, Text, useFormatters } from '../../../ui'

/** `boundary` is 'start' or 'end'. */
function HourStepper({ boundary, hour, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatHour } = useFormatters()
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="primary"
        label={t(`settings.nightHours.${boundary}Earlier`)}
        onPress={() => onChange((hour + 23) % 24)}
      />
      <View accessible aria-live="polite" style={styles.value}>
        <Text variant="label" color="secondaryText">
          {t(`settings.nightHours.${boundary}`)}
        </Text>
        <Text variant="strong" align="center">
          {formatHour(hour)}
        </Text>
      </View>
      <IconButton
        icon="plus"
        color="primary"
        label={t(`settings.nightHours.${boundary}Later`)}
        onPress={() => onChange((hour + 1) % 24)}
      />
    </View>
  )
}

export function NightHoursDialog({ nightHours, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const [nightStartHour, setNightStartHour] = useState(nightHours.nightStartHour)
  const [nightEndHour, setNightEndHour] = useState(nightHours.nightEndHour)
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const isSameHour = nightStartHour === nightEndHour

  async function handleSave() {
    try {
      await dispatch(saveDiarySetting('nightHours', { nightStartHour, nightEndHour }))
      onDismiss()
    } catch {
      setHasSaveFailed(true)
    }
  }

  return (
    <Dialog
      title={t('settings.nightHours.title')}
      message={t('settings.nightHours.message')}
      actions={[
        { label: t('general.cancel'), onPress: onDismiss },
        { label: t('general.save'), disabled: isSameHour, onPress: handleSave }
      ]}
      onDismiss={onDismiss}
    >
      <HourStepper boundary="start" hour={nightStartHour} onChange={setNightStartHour} />
      <HourStepper boundary="end" hour={nightEndHour} onChange={setNightEndHour} />
      <FieldError message={isSameHour && t('settings.nightHours.sameHour')} />
      <FieldError message={hasSaveFailed && t('general.saveFailed')} />
    </Dialog>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing(0.75),
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.field
    },
    value: { flex: 1, alignItems: 'center' }
  }
}
