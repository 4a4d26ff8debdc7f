import { useTranslation } from 'react-i18next'

import { Screen } from '../components'
import { TopicList } from './components/TopicList'

const TOPIC_ICONS = {
  duration: 'calendar-range-outline',
  promptness: 'clock-edit-outline',
  effect: 'sleep-off',
  location: 'home-outline',
  law: 'scale-balance',
  headphones: 'headphones'
}

export function GuideScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.guide.title')}>
      <TopicList keyPrefix="settings.guide" topicIcons={TOPIC_ICONS} />
    </Screen>
  )
}
