import { Platform } from 'react-native'

import { getMockDevice } from './mockDevice'

const isAndroid = Platform.OS === 'android'

export default {
  async open({ url, urls = url ? [url] : [], message, subject, failOnCancel = true }) {
    if (message === '' && !isAndroid) throw new Error('An empty message is shared as an item')
    const paths = urls.map(fileUrl => {
      if (!fileUrl.startsWith('file://')) throw new Error(`${fileUrl} is shared as text`)
      return decodeURIComponent(new URL(fileUrl).pathname)
    })
    getMockDevice().shareRequests.push({ paths, message, subject })

    // Android may never settle. On iOS the user cancels.
    if (isAndroid) await new Promise(() => {})
    if (failOnCancel) throw new Error('User did not share')
    return { success: false, dismissedAction: true }
  }
}
