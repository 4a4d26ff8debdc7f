/** Rows store only the file name, because iOS moves the document directory on an app update. */
export function getAudioPath(files, fileName) {
  return `${files.documentDirectory}/${fileName}`
}
