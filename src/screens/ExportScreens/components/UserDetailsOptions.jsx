import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { USER_DETAIL_FIELDS } from '../../../export/userDetails'
import { joinParts } from '../../../i18n/entryText'
import { useGetDiarySettingsQuery } from '../../../store/diary'
import { selectPreferences, setPreferences } from '../../../store/preferences'
import { ListRow, SwitchRow } from '../../../ui'

const SUMMARY_FIELD_COUNT = 2

/** The row that opens the form and, once a detail is filled in, the switch that leaves them out. */
export function UserDetailsOptions({ onEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { includesUserDetails } = useSelector(selectPreferences)
  const { data: settings } = useGetDiarySettingsQuery()
  const values = USER_DETAIL_FIELDS.map(field => settings?.userDetails[field]).filter(Boolean)
  const summary = joinParts(values.slice(0, SUMMARY_FIELD_COUNT).map(value => value.split('\n')[0]))

  return (
    <>
      <ListRow
        icon="card-account-details-outline"
        title={t('export.details.title')}
        description={summary || t('export.details.hint')}
        onPress={onEdit}
      />
      {(values.length > 0 || !includesUserDetails) && (
        <SwitchRow
          icon={includesUserDetails ? 'eye-outline' : 'eye-off-outline'}
          title={t('export.details.include')}
          description={t(`export.details.${includesUserDetails ? 'includedHint' : 'excludedHint'}`)}
          value={includesUserDetails}
          onValueChange={value => dispatch(setPreferences({ includesUserDetails: value }))}
        />
      )}
    </>
  )
}
