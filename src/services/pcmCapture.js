import { Platform } from 'react-native'
import AudioRecord from 'react-native-audio-record'

import { createPcmMeter } from '../tools/pcmMeter'
import { decodeBase64 } from './base64'

const WINDOW_MS = 100
const VOICE_RECOGNITION_SOURCE = 6
const PCM_OPTIONS = {
  sampleRate: 44100,
  channels: 1,
  bitsPerSample: 16,
  audioSource: VOICE_RECOGNITION_SOURCE
}

// The AAC recorder meters with the platform's statistic. Using the same one makes formats agree.
const STATISTIC = Platform.OS === 'android' ? 'peak' : 'rms'

/**
 * Captures PCM to the WAV file `fileName` in the document directory, or to no file if `fileName` is
 * null. Resolves to a function that stops the capture, which must be called after `onError` too.
 */
export async function startPcmCapture({ fileName, onLevel, onError }) {
  let elapsedMs = 0
  const meter = createPcmMeter({
    statistic: STATISTIC,
    onSample(dbfs) {
      elapsedMs += WINDOW_MS
      onLevel({ dbfs, elapsedMs })
    }
  })
  const subscriptions = [
    AudioRecord.on('data', chunk => meter.pushBytes(decodeBase64(chunk))),
    AudioRecord.on('error', onError)
  ]
  const removeListeners = () => subscriptions.forEach(subscription => subscription.remove())

  try {
    AudioRecord.init({
      ...PCM_OPTIONS,
      ...(fileName ? { wavFile: fileName } : { meterOnly: true })
    })
    await AudioRecord.start()
  } catch (error) {
    removeListeners()
    throw error
  }
  return () => AudioRecord.stop().finally(removeListeners)
}
