import { View } from 'react-native'

import { getChoiceLabel, getLevelName, joinParts } from '../../../i18n/entryText'
import { formatDuration, formatFileSize } from '../../../i18n/formatters'
import { useStyles } from '../../../styles'
import { Divider, Icon, ListRow, useFormatters } from '../../../ui'

/** Consecutive rows form a card, whose corners `isFirst` and `isLast` round. */
export function RecordingChoiceRow({ entry, isChosen, isFirst, isLast, onPress }) {
  const styles = useStyles(createStyles)
  const formatters = useFormatters()
  const { recording, note } = entry

  return (
    <View style={[styles.root, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        role="checkbox"
        aria-checked={isChosen}
        title={joinParts([
          formatters.formatDayAndTime(recording.startedAt),
          note?.noiseType && getChoiceLabel('noiseType', note.noiseType)
        ])}
        description={joinParts([
          recording.peakLevel !== null &&
            `${getLevelName(recording.peakLevel)} ${recording.peakLevel}`,
          formatDuration(recording.durationMs),
          formatFileSize(recording.fileSizeBytes)
        ])}
        trailing={
          isChosen ? (
            <Icon name="checkbox-marked" color="primary" />
          ) : (
            <Icon name="checkbox-blank-outline" color="secondaryText" />
          )
        }
        onPress={onPress}
      />
    </View>
  )
}

function createStyles({ colors, radii }) {
  return {
    root: { backgroundColor: colors.surface, overflow: 'hidden' },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card }
  }
}
