import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny'

import { createAdtsFile, createAdtsFrames } from '../../dev/device/audioBytes'
import { createSource, joinBytes, remuxBytes } from '../../test/durability/audioSources'
import { CodedError } from './errors'
import { remuxAdtsToM4a } from './remux'

async function readPayloads(m4aBytes) {
  const input = new Input({ source: new BufferSource(m4aBytes), formats: [MP4] })
  const sink = new EncodedPacketSink(await input.getPrimaryAudioTrack())
  const payloads = []
  for (
    let packet = await sink.getFirstPacket();
    packet;
    packet = await sink.getNextPacket(packet)
  ) {
    payloads.push(Buffer.from(packet.data).toString('hex'))
  }
  return payloads
}

function listBoxTypes(m4aBytes) {
  const file = Buffer.from(m4aBytes)
  const types = []
  for (let offset = 0; offset < file.length; offset += file.readUInt32BE(offset) || Infinity) {
    types.push(file.toString('ascii', offset + 4, offset + 8))
  }
  return types
}

it('copies the payload of every frame', async () => {
  const frames = Array.from({ length: 1500 }, (_, index) =>
    createAdtsFrames(1, 200 + (index % 300)).fill(index % 251, 13)
  )
  const expectedPayloads = frames.map(frame => Buffer.from(frame.subarray(7)).toString('hex'))

  expect(await readPayloads(await remuxBytes(joinBytes(...frames)))).toEqual(expectedPayloads)
})

it.each([1000, 60_000])('writes a valid file of %i ms by appending only', async durationMs => {
  const file = await remuxBytes(createAdtsFile({ durationMs }))
  expect(listBoxTypes(file)).toEqual(['ftyp', 'mdat', 'moov'])
})

it('drops a truncated last frame', async () => {
  const file = await remuxBytes(createAdtsFrames(101).slice(0, -1))
  expect(await readPayloads(file)).toHaveLength(100)
})

it('reads and writes in blocks of at most 256 KiB', async () => {
  const bytes = createAdtsFile({ durationMs: 300_000 })
  const blockSizes = []
  async function readBytes(start, end) {
    blockSizes.push(end - start)
    return bytes.slice(start, end)
  }

  await remuxAdtsToM4a({
    source: { sizeBytes: bytes.length, readBytes },
    appendBytes: async chunk => blockSizes.push(chunk.length)
  })

  expect(Math.max(...blockSizes)).toBe(256 * 1024)
})

it('reports each percent of progress once', async () => {
  const fractions = []
  await remuxBytes(createAdtsFrames(1000), { onProgress: fraction => fractions.push(fraction) })
  expect(fractions).toEqual(Array.from({ length: 100 }, (_, index) => (index + 1) / 100))
})

it('refuses audio longer than maxDurationMs', async () => {
  await expect(
    remuxBytes(createAdtsFile({ durationMs: 3000 }), { maxDurationMs: 2000 })
  ).rejects.toMatchObject({ code: 'audioTooLong' })
})

it('refuses a damaged file instead of omitting the audio after the damage', async () => {
  const bytes = joinBytes(createAdtsFrames(100), new Uint8Array(70_000), createAdtsFrames(100))
  await expect(remuxBytes(bytes)).rejects.toMatchObject({ code: 'unreadableAudio' })
})

describe.each([
  ['storageFull', new CodedError('storageFull', 'No space')],
  ['writeFailed', new Error('EIO')]
])('a write that fails as %s', (code, error) => {
  // 40 s is three blocks.
  it.each([0, 1, 2])('rejects with that code at block %i', async failingIndex => {
    let writeIndex = 0
    async function appendBytes() {
      if (writeIndex++ === failingIndex) throw error
    }
    const source = createSource(createAdtsFile({ durationMs: 40_000 }))

    await expect(remuxAdtsToM4a({ source, appendBytes })).rejects.toMatchObject({ code })
  })
})
