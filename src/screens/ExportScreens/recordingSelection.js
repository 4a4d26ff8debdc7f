import { getEmailFit, sumFileSizes } from '../../export/attachments'
import { joinParts } from '../../i18n/entryText'
import { formatFileSize } from '../../i18n/formatters'
import { i18n } from '../../i18n/i18n'

const { t } = i18n

/**
 * Describes the recordings of `preview` that `chosenIds` selects, or all of them without it. The
 * size includes the documents that go with them.
 */
export function describeSelection({ attachableEntries, documentBytes }, chosenIds) {
  const recordings = attachableEntries.map(entry => entry.recording)
  const chosenIdSet = new Set(chosenIds)
  const chosenRecordings = chosenIds
    ? recordings.filter(({ id }) => chosenIdSet.has(id))
    : recordings
  const chosenCount = chosenRecordings.length
  const totalBytes = documentBytes + sumFileSizes(chosenRecordings)
  const emailFit = getEmailFit(totalBytes)
  return {
    chosenCount,
    title: t('export.recordings.chosen', { chosenCount, count: recordings.length }),
    description: joinParts([
      formatFileSize(totalBytes),
      t(`export.recordings.emailFit.${emailFit}`)
    ]),
    descriptionColor: emailFit === 'tooLarge' ? 'error' : 'secondaryText'
  }
}
