import { estimateDocumentBytes } from '../../export/attachments'
import { hasUnprintableNote } from '../../export/originalText'
import { countEntriesByKind } from '../../tools/diarySummary'
import { defineDiaryQuery, diaryApi } from '../diary'
import { listExportEntries } from './exportEntries'

const hasEffect = ({ note }) => Boolean(note && (note.effect || note.effectTags.length > 0))

async function getExportPreview(services, range) {
  const entries = await listExportEntries(services, range)
  const recordedEntries = entries.filter(entry => entry.recording)
  return {
    ...countEntriesByKind(entries),
    unprintableEntryCount: entries.filter(hasUnprintableNote).length,
    documentBytes: estimateDocumentBytes(entries),
    attachableEntries: recordedEntries.filter(({ recording }) => !recording.isMissing),
    missingRecordings: recordedEntries
      .map(entry => entry.recording)
      .filter(recording => recording.isMissing),
    entriesWithoutEffect: entries.filter(entry => !hasEffect(entry))
  }
}

export const { useGetExportPreviewQuery } = diaryApi.injectEndpoints({
  endpoints: build => ({ getExportPreview: defineDiaryQuery(build, getExportPreview) })
})
