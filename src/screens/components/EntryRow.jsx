import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  describeEffect,
  describePeriodLength,
  getChoiceLabel,
  getLevelName,
  joinParts,
  listChoiceLabels
} from '../../i18n/entryText'
import { formatDuration } from '../../i18n/formatters'
import { getLevelColor, useIsNarrowLayout, useStyles } from '../../styles'
import { Dot, Icon, Tag, Text, Touchable, useFormatters } from '../../ui'

function getNoteHeadline(note) {
  if (!note) return ''
  const text = note.description || joinParts(listChoiceLabels(note)) || describeEffect(note)
  return text.split(/\r?\n/, 1)[0]
}

/**
 * One entry of a list. Consecutive rows form a card, whose corners `isFirst` and `isLast` round.
 * `showsDate` is for lists that span several days.
 */
export function EntryRow({ entry, showsDate, isFirst, isLast, onPress }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const formatters = useFormatters()
  const isNarrowLayout = useIsNarrowLayout()
  const { recording, note } = entry
  const headline = getNoteHeadline(note)

  return (
    <Touchable
      testID="entryRow"
      onPress={() => onPress(entry)}
      style={[styles.root, isFirst && styles.first, isLast && styles.last]}
      contentStyle={[styles.content, !isFirst && styles.divided]}
    >
      <View style={[styles.columns, isNarrowLayout && styles.stacked]}>
        <View style={styles.times}>
          <Text variant="strong">{formatters.formatTime(entry.startedAt)}</Text>
          <Text variant="small" color="secondaryText">
            {recording ? formatDuration(recording.durationMs) : describePeriodLength(entry)}
          </Text>
        </View>
        <View style={isNarrowLayout ? styles.stackedSummary : styles.summary}>
          {showsDate && (
            <Text variant="label" color="secondaryText">
              {formatters.formatShortWeekdayAndDate(entry.localDate)}
            </Text>
          )}
          <Text numberOfLines={isNarrowLayout ? 2 : 1} color={headline ? 'text' : 'secondaryText'}>
            {headline || t(note ? 'calendar.row.noDescription' : 'calendar.row.noNote')}
          </Text>
          <EntryTags recording={recording} note={note} />
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  )
}

function EntryTags({ recording, note }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hasPeak = recording && recording.peakLevel !== null
  return (
    <View style={styles.tags}>
      <Tag label={recording?.format ?? t('calendar.row.written')} />
      {hasPeak && (
        <View style={styles.level}>
          <Dot color={getLevelColor(recording.peakLevel)} />
          <Text variant="small" color="secondaryText">
            {getLevelName(recording.peakLevel)}
          </Text>
        </View>
      )}
      {/* Without a description, the headline already lists the room. */}
      {!recording && note.room && Boolean(note.description) && (
        <Text variant="small" color="secondaryText">
          {getChoiceLabel('room', note.room)}
        </Text>
      )}
      {recording && recording.status !== 'saved' && (
        <Tag isWarning label={t(`calendar.row.${recording.status}`)} />
      )}
      {note?.isOngoing && <Tag label={t('note.stillGoing')} />}
    </View>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    root: { paddingHorizontal: spacing(2), backgroundColor: colors.surface },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing(0.5),
      paddingVertical: spacing(1.25)
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.raisedSurface },
    columns: { flex: 1, flexDirection: 'row', columnGap: spacing(1.5) },
    stacked: { flexDirection: 'column' },
    times: { minWidth: 52, gap: spacing(0.25) },
    summary: { flex: 1, gap: spacing(0.25) },
    stackedSummary: { gap: spacing(0.5) },
    tags: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing(1),
      rowGap: spacing(0.5)
    },
    level: { flexDirection: 'row', alignItems: 'center', gap: spacing(0.625) }
  }
}
