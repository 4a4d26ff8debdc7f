import { ChooseRecordingsScreen } from './ChooseRecordingsScreen'
import { ExportScreen } from './ExportScreen'
import { NoEffectScreen } from './NoEffectScreen'
import { UserDetailsScreen } from './UserDetailsScreen'

const options = { presentation: 'modal' }

export const EXPORT_ROUTES = [
  { name: 'Export', component: ExportScreen, options },
  { name: 'ChooseRecordings', component: ChooseRecordingsScreen, options },
  { name: 'NoEffect', component: NoEffectScreen, options },
  { name: 'UserDetails', component: UserDetailsScreen, options }
]
