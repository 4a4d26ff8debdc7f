/** The names of an export's files. They depend only on `range`, so they reveal nothing about the user. */
export function getExportFileNames({ fromDate, toDate }) {
  const baseName = `noise-diary_${fromDate}_to_${toDate}`
  return {
    pdf: `${baseName}.pdf`,
    csv: `${baseName}.csv`,
    originalText: `${baseName}_original-text.txt`,
    recordingsZip: `${baseName}_recordings.zip`
  }
}
