import { useTranslation } from 'react-i18next'

import { ListRow } from '../../../ui'
import { RowGroup } from './RowGroup'

const SETTING_ICONS = { userDetails: 'card-account-details-outline', nightHours: 'weather-night' }

/** Returns one `{ key, icon, count }` for each kind of change in a merge plan's `changes`. */
export function listChanges({
  addedEntryCount,
  repairedRecordingCount,
  updatedNoteCount,
  settingKeys
}) {
  return [
    { key: 'addedEntries', icon: 'plus-circle-outline', count: addedEntryCount },
    { key: 'repairedRecordings', icon: 'waveform', count: repairedRecordingCount },
    { key: 'updatedNotes', icon: 'note-edit-outline', count: updatedNoteCount },
    ...settingKeys.map(key => ({ key, icon: SETTING_ICONS[key] }))
  ].filter(change => change.count !== 0)
}

export function RestoreChanges({ title, changes }) {
  const { t } = useTranslation()
  return (
    <RowGroup title={title}>
      {listChanges(changes).map(({ key, icon, count }) => (
        <ListRow key={key} icon={icon} title={t(`backup.restore.changes.${key}`, { count })} />
      ))}
    </RowGroup>
  )
}
