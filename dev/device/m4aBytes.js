import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output
} from 'mediabunny'

import { SILENT_AAC_PAYLOAD, countAdtsFrames } from './audioBytes'

const FRAME_SECONDS = 1024 / 44100
const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: 44100,
  numberOfChannels: 1,
  // The AudioSpecificConfig of AAC-LC, 44.1 kHz, mono.
  description: Uint8Array.of(0x12, 0x08)
}

/** The start of an M4A that is still being recorded. It has no index, so it is unreadable. */
export function createUnfinishedM4aHeader() {
  return new TextEncoder().encode('\0\0\0\x14ftypM4A \0\0\0\0isom\0\0\0\0mdat')
}

/** Resolves to a silent M4A file. */
export async function createM4aFile({ durationMs }) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() })
  const source = new EncodedAudioPacketSource('aac')
  output.addAudioTrack(source)
  await output.start()

  const payload = Uint8Array.from(SILENT_AAC_PAYLOAD)
  for (let index = 0; index < countAdtsFrames(durationMs); index++) {
    const packet = new EncodedPacket(payload, 'key', index * FRAME_SECONDS, FRAME_SECONDS)
    await source.add(packet, { decoderConfig: DECODER_CONFIG })
  }
  await output.finalize()
  return new Uint8Array(output.target.buffer)
}
