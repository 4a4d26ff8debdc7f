import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useGetDiarySettingsQuery } from '../../../store/diary'
import { ListRow, useFormatters } from '../../../ui'
import { NightHoursDialog } from './NightHoursDialog'

export function NightHoursRow() {
  const { t } = useTranslation()
  const { formatHour } = useFormatters()
  const { data: settings, isError, refetch } = useGetDiarySettingsQuery()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const nightHours = settings?.nightHours

  const description = nightHours
    ? t('general.span', {
        from: formatHour(nightHours.nightStartHour),
        to: formatHour(nightHours.nightEndHour)
      })
    : t(isError ? 'settings.unreadable' : 'general.loading')

  return (
    <>
      <ListRow
        icon="weather-night"
        title={t('settings.nightHours.title')}
        description={description}
        onPress={nightHours ? () => setIsDialogOpen(true) : refetch}
      />
      {isDialogOpen && (
        <NightHoursDialog nightHours={nightHours} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  )
}
