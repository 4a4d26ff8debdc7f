import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon, ListRow, Notice, useFormatters } from '../../../ui'
import { RowGroup } from './RowGroup'

const FIRST_PAGE_SIZE = 3
const PAGE_SIZE = 50

export function RecordingsWithoutAudio({ recordings }) {
  const { t } = useTranslation()
  const { formatShortWeekdayAndDate, formatTime } = useFormatters()
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE)
  const count = recordings.length

  return (
    <>
      <Notice
        isError
        title={t('backup.restore.review.withoutAudio', { count })}
        message={t('backup.restore.review.withoutAudioMessage', { count })}
      />
      <RowGroup>
        {recordings.slice(0, visibleCount).map(({ fileName, startedAt }) => (
          <ListRow
            key={fileName}
            title={t('backup.restore.review.recordingTime', {
              date: formatShortWeekdayAndDate(startedAt),
              time: formatTime(startedAt)
            })}
            description={fileName}
          />
        ))}
        {count > visibleCount && (
          <ListRow
            title={t('backup.restore.review.showMore', { count: count - visibleCount })}
            titleVariant="control"
            trailing={<Icon name="chevron-down" size={20} color="secondaryText" />}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </>
  )
}
