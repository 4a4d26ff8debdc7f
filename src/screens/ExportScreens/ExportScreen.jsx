import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getRangeError } from '../../export/exportRange'
import { useGetExportPreviewQuery } from '../../store/exports'
import { getMonthRange } from '../../tools/dateRanges'
import { getToday } from '../../tools/timestamps'
import { Button, Card, ListRow, QueryFallback, SwitchRow } from '../../ui'
import { Screen } from '../components'
import { CountCard } from './components/CountCard'
import { ExportDialog } from './components/ExportDialog'
import { MissingFilesNotice } from './components/MissingFilesNotice'
import { RangeFields } from './components/RangeFields'
import { RecordingOptions } from './components/RecordingOptions'
import { UnprintableTextNotice } from './components/UnprintableTextNotice'
import { UserDetailsOptions } from './components/UserDetailsOptions'
import { useDiaryExport } from './useDiaryExport'

/**
 * Params: `range`, by default the current month, and `chosenIds`, which ChooseRecordings returns.
 * Without `chosenIds`, "Include recordings" includes them all.
 */
export function ExportScreen({ navigation, route }) {
  const { t } = useTranslation()
  const [currentMonth] = useState(() => getMonthRange(getToday()))
  const { range = currentMonth, chosenIds } = route.params ?? {}
  const [includesRecordings, setIncludesRecordings] = useState(false)
  const [includesCsv, setIncludesCsv] = useState(false)
  const { exportState, startExport, closeExport } = useDiaryExport()

  const rangeError = getRangeError(range)
  const query = useGetExportPreviewQuery(rangeError ? skipToken : range)
  // While another range loads, the last one stays on screen, so that the layout does not jump.
  const preview = rangeError || query.isError ? undefined : query.data
  const canGenerate = preview?.entryCount > 0 && preview === query.currentData
  const noEffectCount = preview?.entriesWithoutEffect.length ?? 0

  const handleGenerate = () => startExport({ range, includesRecordings, chosenIds, includesCsv })

  return (
    <Screen
      title={t('export.title')}
      exit="close"
      footer={
        <Button
          isLarge
          label={t('export.generate')}
          disabled={!canGenerate}
          onPress={handleGenerate}
        />
      }
    >
      <RangeFields
        range={range}
        isInvalid={Boolean(rangeError)}
        onChange={nextRange => navigation.setParams({ range: nextRange, chosenIds: undefined })}
      />
      {query.isError ? (
        <QueryFallback query={query} />
      ) : (
        <CountCard preview={preview} rangeError={rangeError} />
      )}
      {preview?.entryCount > 0 && <UnprintableTextNotice preview={preview} />}
      {noEffectCount > 0 && (
        <Card isFlush>
          <ListRow
            icon="alert-circle-outline"
            title={t('export.noEffect.prompt', { count: noEffectCount })}
            description={t('export.noEffect.reason')}
            onPress={() => navigation.navigate('NoEffect', { range })}
          />
        </Card>
      )}
      <Card isFlush>
        <UserDetailsOptions onEdit={() => navigation.navigate('UserDetails')} />
        <RecordingOptions
          preview={preview}
          isIncluded={includesRecordings}
          chosenIds={chosenIds}
          onIncludedChange={setIncludesRecordings}
          onChoose={() => navigation.navigate('ChooseRecordings', { range, chosenIds })}
        />
        <SwitchRow
          icon="table"
          title={t('export.spreadsheet.include')}
          description={t('export.spreadsheet.includeHint')}
          value={includesCsv}
          onValueChange={setIncludesCsv}
        />
      </Card>
      {preview && <MissingFilesNotice recordings={preview.missingRecordings} />}
      {exportState && (
        <ExportDialog state={exportState} onRetry={handleGenerate} onClose={closeExport} />
      )}
    </Screen>
  )
}
