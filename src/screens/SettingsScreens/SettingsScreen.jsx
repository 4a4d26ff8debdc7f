import { useTranslation } from 'react-i18next'

import { version } from '../../../package.json'
import { ListRow } from '../../ui'
import { Screen } from '../components'
import { BackupGroup } from './components/BackupGroup'
import { NightHoursRow } from './components/NightHoursRow'
import { PreferenceRow } from './components/PreferenceRow'
import { RowGroup } from './components/RowGroup'

const APPEARANCES = ['system', 'light', 'dark']
const PEAK_HOLD_TIMES_MS = [500, 1000, 1500, 3000, 5000]

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen title={t('settings.title')}>
      <BackupGroup />

      <RowGroup title={t('settings.groups.diary')}>
        <ListRow
          icon="card-account-details-outline"
          title={t('settings.userDetails.title')}
          description={t('settings.userDetails.description')}
          onPress={() => navigation.navigate('UserDetails')}
        />
        <NightHoursRow />
      </RowGroup>

      <RowGroup title={t('settings.groups.display')}>
        <PreferenceRow
          preferenceKey="appearance"
          icon="theme-light-dark"
          title={t('settings.appearance.title')}
          message={t('settings.appearance.message')}
          values={APPEARANCES}
          getLabel={appearance => t(`settings.appearance.${appearance}`)}
        />
        <PreferenceRow
          preferenceKey="meterPeakHoldMs"
          icon="gauge"
          title={t('settings.peakHold.title')}
          message={t('settings.peakHold.message')}
          values={PEAK_HOLD_TIMES_MS}
          getLabel={holdMs => t('settings.peakHold.seconds', { count: holdMs / 1000 })}
        />
      </RowGroup>

      <RowGroup title={t('settings.groups.about')}>
        <ListRow
          icon="book-open-outline"
          title={t('settings.guide.title')}
          description={t('settings.guide.description')}
          onPress={() => navigation.navigate('Guide')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.privacy.title')}
          description={t('settings.privacy.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="license"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow icon="information-outline" title={t('settings.version')} description={version} />
      </RowGroup>
    </Screen>
  )
}
