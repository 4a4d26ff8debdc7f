import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { listUnprintableDetailFields } from '../../../export/originalText'
import { useGetDiarySettingsQuery } from '../../../store/diary'
import { selectPreferences } from '../../../store/preferences'
import { Notice } from '../../../ui'

/** Warns, before generating, about text in a script that the PDF's fonts lack. */
export function UnprintableTextNotice({ preview: { unprintableEntryCount } }) {
  const { t } = useTranslation()
  const { includesUserDetails } = useSelector(selectPreferences)
  const { data: settings } = useGetDiarySettingsQuery()
  const detailFields = listUnprintableDetailFields(
    includesUserDetails ? settings?.userDetails : null
  )

  const findings = [
    unprintableEntryCount > 0 && t('export.unprintable.entries', { count: unprintableEntryCount }),
    detailFields.length > 0 && t('export.unprintable.details')
  ].filter(Boolean)
  if (findings.length === 0) return null

  return (
    <Notice
      icon="translate"
      title={t('export.unprintable.title')}
      message={[...findings, t('export.unprintable.consequence')].join(' ')}
    />
  )
}
