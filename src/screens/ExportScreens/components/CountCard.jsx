import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_RANGE_DAYS } from '../../../export/exportRange'
import { listCountLabels } from '../../../export/exportText'
import { useIsNarrowLayout, useStyles } from '../../../styles'
import { Card, Icon, Text } from '../../../ui'

function describeContent(t, preview, rangeError) {
  if (rangeError) {
    return {
      icon: 'calendar-alert-outline',
      title: t(`export.range.errors.${rangeError}.title`, { maximumDayCount: MAX_RANGE_DAYS }),
      body: t(`export.range.errors.${rangeError}.body`)
    }
  }
  if (!preview) return { icon: 'file-search-outline', title: t('export.count.counting') }
  if (preview.entryCount === 0) {
    return {
      icon: 'file-outline',
      title: t('export.count.emptyTitle'),
      body: t('export.count.emptyBody')
    }
  }

  const [title, writtenEntries] = listCountLabels(preview)
  const days = t('general.dayCount', { count: preview.entryDayCount })
  const bodyKey = writtenEntries ? 'export.count.writtenEntriesAndDays' : 'export.count.days'
  return { icon: 'file-document-outline', title, body: t(bodyKey, { writtenEntries, days }) }
}

/** What the range holds, or why it cannot be exported. `preview` is undefined while it loads. */
export function CountCard({ preview, rangeError }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isNarrowLayout = useIsNarrowLayout()
  const { icon, title, body } = describeContent(t, preview, rangeError)

  return (
    <Card aria-live="polite" style={styles.root}>
      {!isNarrowLayout && (
        <View style={[styles.page, rangeError && styles.invalidPage]}>
          <Icon name={icon} size={34} color={rangeError ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant={preview?.entryCount > 0 ? 'title' : 'heading'}>{title}</Text>
        {Boolean(body) && <Text color="secondaryText">{body}</Text>}
      </View>
    </Card>
  )
}

function createStyles({ colors, spacing }) {
  return {
    root: { flexDirection: 'row', alignItems: 'center', gap: spacing(2) },
    page: {
      width: 60,
      height: 80,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing(1),
      backgroundColor: colors.primaryContainer
    },
    invalidPage: { backgroundColor: colors.errorContainer },
    texts: { flex: 1, gap: spacing(0.25) }
  }
}
