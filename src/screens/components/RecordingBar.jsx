import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { formatDuration } from '../../i18n/formatters'
import { selectIsCapturing } from '../../store/capture'
import { RECORDING_COLOR, useStyles } from '../../styles'
import { Dot, Icon, Text, Touchable, VERTICAL_HIT_SLOP } from '../../ui'
import { openTab } from './navigationActions'
import { useElapsedMs } from './useLevelSample'

/** Leads back to the Record tab while a recording is in progress. */
export function RecordingBar() {
  return useSelector(selectIsCapturing) ? <VisibleRecordingBar /> : null
}

function VisibleRecordingBar() {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const navigation = useNavigation()
  const elapsedMs = useElapsedMs()
  return (
    <Touchable
      accessibilityHint={t('record.barHint')}
      hitSlop={VERTICAL_HIT_SLOP}
      onPress={() => openTab(navigation, 'Record')}
      style={styles.root}
      contentStyle={styles.content}
    >
      <Dot color={RECORDING_COLOR} />
      <Text variant="control" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t('record.bar', { elapsed: formatDuration(elapsedMs) })}
      </Text>
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  )
}

function createStyles({ colors, radii, screenMargin, spacing }) {
  return {
    root: {
      marginHorizontal: screenMargin,
      marginVertical: spacing(0.5),
      borderRadius: radii.chip,
      backgroundColor: colors.raisedSurface
    },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing(1),
      minHeight: 40,
      paddingHorizontal: spacing(2)
    },
    label: { flex: 1 }
  }
}
