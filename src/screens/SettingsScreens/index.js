import { GuideScreen } from './GuideScreen'
import { LicenseScreen } from './LicenseScreen'
import { LicensesScreen } from './LicensesScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { RestoreScreen } from './RestoreScreen'
import { SettingsScreen } from './SettingsScreen'

export { BackupReminder } from './components/BackupReminder'

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Restore', component: RestoreScreen },
  { name: 'Guide', component: GuideScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Licenses', component: LicensesScreen },
  { name: 'License', component: LicenseScreen }
]
