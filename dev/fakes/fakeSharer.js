export function createFakeSharer(device) {
  return {
    share({ paths = [], message, subject }) {
      device.shareRequests.push({ paths, message, subject })
      // As on Android, the promise may never settle.
      return new Promise(() => {})
    }
  }
}
