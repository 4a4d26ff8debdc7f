import { createFakeArchiver } from './fakeArchiver'
import { createFakeDatePicker } from './fakeDatePicker'
import { createFakeDb } from './fakeDb'
import { createFakeDocumentPicker } from './fakeDocumentPicker'
import { createFakeFiles } from './fakeFiles'
import { createFakeForegroundService } from './fakeForegroundService'
import { createFakeKeyValueStorage } from './fakeKeyValueStorage'
import { createFakePermissions } from './fakePermissions'
import { createFakePlayer } from './fakePlayer'
import { createFakeRecorder } from './fakeRecorder'
import { createFakeSharer } from './fakeSharer'

/** Creates the services of one process on a simulated device. */
export function createFakeServices(device) {
  return {
    archiver: createFakeArchiver(device),
    datePicker: createFakeDatePicker(device),
    db: createFakeDb(device),
    documentPicker: createFakeDocumentPicker(device),
    files: createFakeFiles(device),
    foregroundService: createFakeForegroundService(device),
    keyValueStorage: createFakeKeyValueStorage(device),
    locale: device.locale,
    permissions: createFakePermissions(device),
    player: createFakePlayer(device),
    recorder: createFakeRecorder(device),
    sharer: createFakeSharer(device)
  }
}
