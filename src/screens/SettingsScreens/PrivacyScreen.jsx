import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { Screen } from '../components'
import { TopicList } from './components/TopicList'

const TOPIC_ICONS = {
  collection: 'shield-check-outline',
  storage: 'cellphone',
  microphone: 'microphone-outline',
  [Platform.OS === 'ios' ? 'systemBackupIos' : 'systemBackupAndroid']: 'cloud-outline',
  backups: 'lock-open-variant-outline',
  sharing: 'share-variant-outline'
}

export function PrivacyScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('settings.privacy.title')}>
      <TopicList keyPrefix="settings.privacy" topicIcons={TOPIC_ICONS} />
    </Screen>
  )
}
