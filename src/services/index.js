import { createArchiver } from './archiver'
import { createDatePicker } from './datePicker'
import { createDb } from './db'
import { createDocumentPicker } from './documentPicker'
import { createFiles } from './files'
import { createForegroundService } from './foregroundService'
import { createKeyValueStorage } from './keyValueStorage'
import { readLocale } from './locale'
import { createPermissions } from './permissions'
import { createPlayer } from './player'
import { createRecorder } from './recorder'
import { createSharer } from './sharer'

/** Creates the services of one process. docs/services.md gives their contracts. */
export function createPhoneServices() {
  const files = createFiles()
  return {
    archiver: createArchiver(),
    datePicker: createDatePicker(),
    db: createDb(),
    documentPicker: createDocumentPicker(),
    files,
    foregroundService: createForegroundService(),
    keyValueStorage: createKeyValueStorage(),
    locale: readLocale(),
    permissions: createPermissions(),
    player: createPlayer(),
    recorder: createRecorder(files),
    sharer: createSharer()
  }
}
