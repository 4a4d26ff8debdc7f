import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  ANY_EMAIL_LIMIT_BYTES,
  MOST_EMAIL_LIMIT_BYTES,
  chooseLoudestRecordings
} from '../../export/attachments'
import { useGetExportPreviewQuery } from '../../store/exports'
import { useStyles } from '../../styles'
import { Button, ChoiceChips, Notice, QueryFallback, Text } from '../../ui'
import { Screen, useListContentStyle } from '../components'
import { RecordingChoiceRow } from './components/RecordingChoiceRow'
import { describeSelection } from './recordingSelection'

const PRESET_LIMITS_BYTES = {
  all: Infinity,
  anyEmail: ANY_EMAIL_LIMIT_BYTES,
  mostEmail: MOST_EMAIL_LIMIT_BYTES,
  none: 0
}

/** Params: `range` and `chosenIds`, as for Export. Done returns the new `chosenIds` there. */
export function ChooseRecordingsScreen({ navigation, route }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const listContentStyle = useListContentStyle()
  const { range, chosenIds: initialIds } = route.params
  const [{ chosenIds, preset }, setChoice] = useState({
    chosenIds: initialIds,
    preset: initialIds ? null : 'all'
  })
  const query = useGetExportPreviewQuery(range)
  const screenProps = { title: t('export.recordings.title'), exit: 'close', layout: 'fill' }

  if (!query.data) {
    return (
      <Screen {...screenProps}>
        <QueryFallback query={query} />
      </Screen>
    )
  }

  const { attachableEntries, documentBytes } = query.data
  const chosenIdSet = new Set(chosenIds ?? attachableEntries.map(entry => entry.id))
  const selection = describeSelection(query.data, chosenIds)

  function applyPreset(nextPreset) {
    const recordings = chooseLoudestRecordings(
      attachableEntries.map(entry => entry.recording),
      PRESET_LIMITS_BYTES[nextPreset] - documentBytes
    )
    setChoice({ chosenIds: recordings.map(recording => recording.id), preset: nextPreset })
  }

  function toggleRecording(id) {
    const otherIds = [...chosenIdSet].filter(chosenId => chosenId !== id)
    setChoice({ chosenIds: chosenIdSet.has(id) ? otherIds : [...otherIds, id], preset: null })
  }

  const header = (
    <View style={styles.header}>
      <ChoiceChips
        label={t('export.recordings.presetsLabel')}
        options={Object.keys(PRESET_LIMITS_BYTES).map(value => ({
          value,
          label: t(`export.recordings.presets.${value}`)
        }))}
        selectedValues={[preset]}
        onPress={applyPreset}
      />
      {preset && preset !== 'none' && selection.chosenCount === 0 && (
        <Notice message={t('export.recordings.nothingFits')} />
      )}
    </View>
  )

  const footer = (
    <>
      <View aria-live="polite">
        <Text variant="strong" align="center" maxFontSizeMultiplier={1.4}>
          {selection.title}
        </Text>
        <Text
          variant="small"
          align="center"
          color={selection.descriptionColor}
          maxFontSizeMultiplier={1.4}
        >
          {selection.description}
        </Text>
      </View>
      <Button
        isLarge
        label={t('general.done')}
        onPress={() => navigation.popTo('Export', { chosenIds }, { merge: true })}
      />
    </>
  )

  return (
    <Screen {...screenProps} footer={footer}>
      <FlashList
        data={attachableEntries}
        extraData={chosenIds}
        keyExtractor={entry => entry.id}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={header}
        renderItem={({ item: entry, index }) => (
          <RecordingChoiceRow
            entry={entry}
            isChosen={chosenIdSet.has(entry.id)}
            isFirst={index === 0}
            isLast={index === attachableEntries.length - 1}
            onPress={() => toggleRecording(entry.id)}
          />
        )}
      />
    </Screen>
  )
}

function createStyles({ spacing }) {
  return { header: { gap: spacing(1.5), paddingTop: spacing(0.5), paddingBottom: spacing(1.5) } }
}
