import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useGetExportPreviewQuery } from '../../store/exports'
import { useStyles } from '../../styles'
import { EmptyState, QueryFallback, Text } from '../../ui'
import { EntryRow, Screen, openEntryNote, useListContentStyle } from '../components'

/** The entries of the `range` param that have no effect noted. Each leaves the list once it has. */
export function NoEffectScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listContentStyle = useListContentStyle()
  const query = useGetExportPreviewQuery(route.params.range)
  const entries = query.data?.entriesWithoutEffect

  return (
    <Screen title={t('export.noEffect.title')} exit="close" layout="fill">
      {!entries && <QueryFallback query={query} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="check"
          title={t('export.noEffect.doneTitle')}
          message={t('export.noEffect.doneBody')}
          actions={[
            { label: t('export.noEffect.backToExport'), onPress: () => navigation.goBack() }
          ]}
        />
      )}
      {entries?.length > 0 && (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.id}
          contentContainerStyle={listContentStyle}
          ListHeaderComponent={
            <Text color="secondaryText" style={styles.introduction}>
              {t('export.noEffect.introduction')}
            </Text>
          }
          renderItem={({ item: entry, index }) => (
            <EntryRow
              showsDate
              entry={entry}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              onPress={() => openEntryNote(navigation, entry)}
            />
          )}
        />
      )}
    </Screen>
  )
}

function createStyles({ spacing }) {
  return { introduction: { paddingTop: spacing(0.5), paddingBottom: spacing(1.5) } }
}
