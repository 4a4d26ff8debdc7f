import { FlashList } from '@shopify/flash-list'
import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { MAX_SEARCH_RESULTS, useSearchEntriesQuery } from '../../store/diary'
import { useStyles } from '../../styles'
import { EmptyState, QueryFallback, Text, TextField } from '../../ui'
import { EntryRow, Screen, useListContentStyle } from '../components'

const MAX_SEARCH_LENGTH = 200

export function SearchScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listContentStyle = useListContentStyle()
  const [text, setText] = useState('')
  const searchText = useDeferredValue(text.trim())
  const query = useSearchEntriesQuery(searchText)
  const { entries = [], hasMore } = query.isError ? {} : (query.data ?? {})

  function renderEmptyList() {
    if (query.isError || (searchText && !query.currentData)) return <QueryFallback query={query} />
    const state = searchText ? 'none' : 'prompt'
    return (
      <EmptyState
        icon="magnify"
        title={t(`calendar.search.${state}.title`)}
        message={t(`calendar.search.${state}.body`)}
      />
    )
  }

  return (
    <Screen layout="fill" title={t('calendar.search.title')}>
      <View style={styles.header}>
        <TextField
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_SEARCH_LENGTH}
          label={t('calendar.search.label')}
          placeholder={t('calendar.search.placeholder')}
          value={text}
          onChangeText={setText}
        />
        {entries.length > 0 && (
          <Text accessibilityLiveRegion="polite" variant="label" color="secondaryText">
            {hasMore
              ? t('calendar.search.limited', { count: MAX_SEARCH_RESULTS })
              : t('general.entryCount', { count: entries.length })}
          </Text>
        )}
      </View>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item, index }) => (
          <EntryRow
            showsDate
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={entry => navigation.navigate('EntryDetail', { entryId: entry.id })}
          />
        )}
      />
    </Screen>
  )
}

function createStyles({ screenMargin, spacing }) {
  return {
    header: {
      gap: spacing(1.5),
      paddingHorizontal: screenMargin,
      paddingTop: spacing(0.5),
      paddingBottom: spacing(1)
    }
  }
}
