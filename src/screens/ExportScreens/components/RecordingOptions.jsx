import { useTranslation } from 'react-i18next'

import { needsZip } from '../../../export/attachments'
import { ListRow, SwitchRow } from '../../../ui'
import { describeSelection } from '../recordingSelection'

function getHintKey(isUnavailable, selection) {
  if (isUnavailable) return 'noneAvailable'
  return selection && needsZip(selection.chosenCount) ? 'includeZipHint' : 'includeHint'
}

/** The "Include recordings" switch and, when it is on, the row that leads to choosing them. */
export function RecordingOptions({ preview, isIncluded, chosenIds, onIncludedChange, onChoose }) {
  const { t } = useTranslation()
  const isUnavailable = preview?.attachableEntries.length === 0
  const isOn = isIncluded && !isUnavailable
  const selection = isOn && preview && describeSelection(preview, chosenIds)

  return (
    <>
      <SwitchRow
        icon="waveform"
        title={t('export.recordings.include')}
        description={t(`export.recordings.${getHintKey(isUnavailable, selection)}`)}
        value={isOn}
        disabled={isUnavailable}
        onValueChange={onIncludedChange}
      />
      {selection && (
        <ListRow
          icon="checkbox-multiple-marked-outline"
          title={selection.title}
          description={selection.description}
          descriptionColor={selection.descriptionColor}
          onPress={onChoose}
        />
      )}
    </>
  )
}
