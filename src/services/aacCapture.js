import { Platform } from 'react-native'
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  OutputFormatAndroidType,
  createSound
} from 'react-native-nitro-sound'

const METERING_INTERVAL_SECONDS = 0.1
// The library gives no cause when the recorder stops by itself. A call does not stop it on Android.
const INTERRUPTION_REASON = Platform.OS === 'ios' ? 'call' : 'microphoneError'

function getAudioOptions(format) {
  // iOS release builds can corrupt an options object. The patch makes these values its defaults,
  // and the file extension selects the container.
  if (Platform.OS === 'ios') return undefined
  return {
    AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
    OutputFormatAndroid:
      format === 'AAC' ? OutputFormatAndroidType.AAC_ADTS : OutputFormatAndroidType.MPEG_4,
    AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
    AudioSamplingRate: 44100,
    AudioChannels: 1,
    AudioEncodingBitRate: 128000
  }
}

/**
 * Captures AAC to `path`, in the container `format` ('AAC' or 'M4A'). Resolves to a function that
 * stops the capture, which must be called after `onError` too.
 */
export async function startAacCapture({ path, format, onLevel, onError }) {
  // With one instance per capture, a late event cannot reach the next capture's listener.
  const sound = createSound()
  // Android's first event only starts its peak measurement, and always reads as silence.
  let isMeterReady = Platform.OS !== 'android'

  sound.setSubscriptionDuration(METERING_INTERVAL_SECONDS)
  sound.addRecordBackListener(({ isRecording, currentMetering, currentPosition }) => {
    if (isRecording === false) onError(INTERRUPTION_REASON)
    else if (isMeterReady)
      onLevel({ dbfs: currentMetering, elapsedMs: Math.round(currentPosition) })
    isMeterReady = true
  })

  try {
    await sound.startRecorder(path, getAudioOptions(format), true)
  } catch (error) {
    sound.removeRecordBackListener()
    throw error
  }

  return async function stopCapture() {
    sound.removeRecordBackListener()
    // Android rejects if no audio was encoded yet. It releases the recorder in either case.
    await sound.stopRecorder().catch(() => {})
  }
}
