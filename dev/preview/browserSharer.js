import { createFakeSharer } from '../fakes/fakeSharer'
import { downloadFile } from './downloadFile'

/** The fake sharer, which also downloads the files and logs the message. */
export function createBrowserSharer(device) {
  const fakeSharer = createFakeSharer(device)
  return {
    share(request) {
      for (const path of request.paths ?? []) {
        downloadFile({ name: device.disk.stat(path).name, bytes: device.disk.read(path) })
      }
      if (request.message) console.info(request.message)
      return fakeSharer.share(request)
    }
  }
}
