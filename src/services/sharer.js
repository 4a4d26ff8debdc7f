import Share from 'react-native-share'

// Android would send a bare path as text.
const createFileUrl = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`

export function createSharer() {
  return {
    async share({ paths = [], message, subject }) {
      if (paths.length === 0 && !message) throw new RangeError('paths and message are both empty')

      const urls = paths.map(createFileUrl)
      await Share.open({
        // On Android `urls` selects the multiple-file action, which fewer apps accept.
        ...(urls.length === 1 && { url: urls[0] }),
        ...(urls.length > 1 && { urls }),
        // iOS would share an empty message as an item.
        ...(message && { message }),
        ...(subject && { subject }),
        failOnCancel: false
      })
    }
  }
}
