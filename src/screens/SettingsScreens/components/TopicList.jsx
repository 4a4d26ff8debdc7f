import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../ui'
import { RowGroup } from './RowGroup'

/** `topicIcons` maps a key under `keyPrefix`, which has a `title` and a `body`, to its icon. */
export function TopicList({ keyPrefix, topicIcons }) {
  const { t } = useTranslation()
  return (
    <RowGroup>
      {Object.entries(topicIcons).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          iconColor="primary"
          title={t(`${keyPrefix}.${topic}.title`)}
          titleVariant="strong"
          description={t(`${keyPrefix}.${topic}.body`)}
        />
      ))}
    </RowGroup>
  )
}
