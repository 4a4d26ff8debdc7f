import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useIsNarrowLayout, useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'
import { RowGroup } from './RowGroup'

/** `topicIcons` maps a key under `keyPrefix`, which has a `title` and a `body`, to its icon. */
export function TopicList({ keyPrefix, topicIcons }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  return (
    <RowGroup>
      {Object.entries(topicIcons).map(([topic, icon]) => (
        <View key={topic} style={styles.topic}>
          {!isNarrowLayout && (
            <View style={styles.badge}>
              <Icon name={icon} size={22} color="onPrimaryContainer" />
            </View>
          )}
          <View style={styles.texts}>
            <Text role="heading" variant="strong">
              {t(`${keyPrefix}.${topic}.title`)}
            </Text>
            <Text variant="small" color="secondaryText">
              {t(`${keyPrefix}.${topic}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  )
}

function createStyles({ colors, radii, spacing }) {
  return {
    topic: { flexDirection: 'row', gap: spacing(1.75), padding: spacing(2) },
    badge: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.chip,
      backgroundColor: colors.primaryContainer
    },
    texts: { flex: 1, gap: spacing(0.25) }
  }
}
