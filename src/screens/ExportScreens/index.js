import { ChooseRecordingsScreen } from './ChooseRecordingsScreen'
import { ExportScreen } from './ExportScreen'
import { NoEffectScreen } from './NoEffectScreen'
import { UserDetailsScreen } from './UserDetailsScreen'

export const EXPORT_ROUTES = [
  { name: 'Export', component: ExportScreen, options: { presentation: 'fullScreenModal' } },
  {
    name: 'ChooseRecordings',
    component: ChooseRecordingsScreen,
    options: { presentation: 'fullScreenModal' }
  },
  { name: 'NoEffect', component: NoEffectScreen, options: { presentation: 'fullScreenModal' } },
  {
    name: 'UserDetails',
    component: UserDetailsScreen,
    options: { presentation: 'fullScreenModal' }
  }
]
