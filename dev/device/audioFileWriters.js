// Each writer creates its file, and returns `{ append({ pcmBytes, elapsedMs }), finish() }`.
// `append` adds one 100 ms window and throws on a full disk.
import { WAV_HEADER_BYTES, countAdtsFrames, createAdtsFrames, createWavHeader } from './audioBytes'
import { createM4aFile, createUnfinishedM4aHeader } from './m4aBytes'

function createWavWriter({ disk }, path) {
  disk.write(path, createWavHeader(0))
  return {
    append({ pcmBytes }) {
      disk.append(path, pcmBytes)
      disk.writeAt(path, 0, createWavHeader(disk.stat(path).sizeBytes - WAV_HEADER_BYTES))
    },
    finish: async () => {}
  }
}

function createAdtsWriter({ disk, microphone }, path) {
  disk.write(path, new Uint8Array(0))
  let writtenFrameCount = 0
  return {
    append({ elapsedMs }) {
      const frameCount = countAdtsFrames(elapsedMs) - writtenFrameCount
      disk.append(path, createAdtsFrames(frameCount, microphone.adtsFrameBytes))
      writtenFrameCount += frameCount
    },
    finish: async () => {}
  }
}

function createM4aWriter(device, path) {
  const { disk } = device
  const frameWriter = createAdtsWriter(device, path)
  disk.append(path, createUnfinishedM4aHeader())
  let durationMs = 0
  return {
    append({ elapsedMs }) {
      frameWriter.append({ elapsedMs })
      durationMs = elapsedMs
    },
    async finish() {
      if (durationMs > 0) disk.write(path, await createM4aFile({ durationMs }))
    }
  }
}

/** `format` is 'WAV', 'AAC' or 'M4A'. A device without ADTS support writes 'AAC' as 'M4A'. */
export function createAudioFileWriter(device, { path, format }) {
  if (format === 'WAV') return createWavWriter(device, path)
  const isAdts = format === 'AAC' && device.microphone.supportsAdts
  return isAdts ? createAdtsWriter(device, path) : createM4aWriter(device, path)
}
