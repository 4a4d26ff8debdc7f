import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Mp4OutputFormat,
  Output,
  StreamTarget
} from 'mediabunny'

import { withAudioInput } from './audioInput'
import { CodedError } from './errors'

const WRITE_CHUNK_BYTES = 256 * 1024
const MAX_ADTS_FRAME_BYTES = 8191
// mediabunny reserves room for a 64-bit box size.
const MDAT_HEADER_BYTES = 16

async function visitPackets(sink, options, visitPacket) {
  let packet = await sink.getFirstPacket(options)
  while (packet) {
    await visitPacket(packet)
    packet = await sink.getNextPacket(packet, options)
  }
}

/** The first pass. `payloadBytes` is the size of the frames without their ADTS headers. */
async function scanFrames(sink, { maxDurationMs, onFrame }) {
  const { data: firstFrame } = await sink.getFirstPacket()
  const hasCrc = (firstFrame[1] & 1) === 0
  const totals = { durationMs: 0, frameBytes: 0, payloadBytes: 0 }
  await visitPackets(sink, { metadataOnly: true }, packet => {
    totals.durationMs = Math.round((packet.timestamp + packet.duration) * 1000)
    totals.frameBytes += packet.byteLength
    totals.payloadBytes += packet.byteLength - (hasCrc ? 9 : 7)
    if (totals.durationMs > maxDurationMs) {
      throw new CodedError('audioTooLong', `The audio exceeds maxDurationMs ${maxDurationMs}`)
    }
    onFrame(packet)
  })
  return totals
}

/**
 * The muxer's last write goes back to set the size of the mdat box, but files can only be appended
 * to. So this writes the size in advance, and checks that the muxer's value equals it.
 */
function createAppendingTarget(appendBytes, mdatBytes) {
  let appendedBytes = 0

  async function write({ data, position }) {
    const view = new DataView(data.buffer, data.byteOffset, data.byteLength)
    if (position !== appendedBytes) {
      if (view.getUint32(0) === mdatBytes) return
      throw new CodedError('remuxMismatch', `Unexpected write at position ${position}`)
    }
    if (position === 0) {
      const ftypBytes = view.getUint32(0)
      view.setUint32(ftypBytes, mdatBytes)
    }
    try {
      await appendBytes(data)
    } catch (cause) {
      const code = cause.code === 'storageFull' ? 'storageFull' : 'writeFailed'
      throw new CodedError(code, `Cannot write at position ${position}`, { cause })
    }
    appendedBytes += data.length
  }

  return new StreamTarget(new WritableStream({ write }), {
    chunked: true,
    chunkSize: WRITE_CHUNK_BYTES
  })
}

/**
 * Copies the AAC frames of an ADTS audio source into an M4A file, without decoding them. The output
 * goes to `appendBytes(bytes)` in order, and `onProgress(fraction)` fires for each whole percent.
 *
 * Resolves to the duration of the source in milliseconds. Rejects with `audioTooLong`, with
 * `unreadableAudio` if the output would omit more than a truncated last frame, or with `readFailed`,
 * `writeFailed`, `storageFull` or `remuxMismatch`.
 */
export function remuxAdtsToM4a({ source, appendBytes, maxDurationMs = Infinity, onProgress }) {
  let visitedBytes = 0
  let reportedPercent = 0

  // Each of the two passes visits every frame.
  function reportFrame(packet) {
    visitedBytes += packet.byteLength
    const percent = Math.floor((visitedBytes / source.sizeBytes) * 50)
    if (percent === reportedPercent) return
    reportedPercent = percent
    onProgress?.(percent / 100)
  }

  return withAudioInput(source, async input => {
    const track = await input.getPrimaryAudioTrack()
    const sink = new EncodedPacketSink(track)
    const totals = await scanFrames(sink, { maxDurationMs, onFrame: reportFrame })
    const skippedBytes = source.sizeBytes - totals.frameBytes
    if (skippedBytes > MAX_ADTS_FRAME_BYTES) {
      throw new CodedError('unreadableAudio', `${skippedBytes} bytes are not ADTS frames`)
    }

    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: createAppendingTarget(appendBytes, MDAT_HEADER_BYTES + totals.payloadBytes)
    })
    const packetSource = new EncodedAudioPacketSource('aac')
    output.addAudioTrack(packetSource)
    let metadata = { decoderConfig: await track.getDecoderConfig() }
    try {
      await output.start()
      await visitPackets(sink, {}, async packet => {
        await packetSource.add(packet, metadata)
        metadata = undefined
        reportFrame(packet)
      })
      await output.finalize()
    } catch (error) {
      // Waits for the write in flight, so that the caller can remove the output.
      await output.cancel().catch(() => {})
      throw error
    }
    return totals.durationMs
  })
}
