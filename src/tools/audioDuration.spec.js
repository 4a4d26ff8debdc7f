import {
  createAdtsFile,
  createAdtsFrames,
  createPcmBytes,
  createWavFile,
  createWavHeader
} from '../../dev/device/audioBytes'
import { createSource, joinBytes, remuxBytes } from '../../test/durability/audioSources'
import { readAudioDurationMs } from './audioDuration'

const readDuration = bytes => readAudioDurationMs(createSource(bytes))

const ONE_SECOND_PCM = createPcmBytes({ durationMs: 1000, dbfs: -30 })

function createChunk(id, bodyBytes) {
  const chunk = Buffer.alloc(8 + bodyBytes + (bodyBytes % 2))
  chunk.write(id)
  chunk.writeUInt32LE(bodyBytes, 4)
  return chunk
}

describe('a WAV file', () => {
  it('has the duration of its samples', async () => {
    expect(await readDuration(createWavFile({ durationMs: 2500 }))).toBe(2500)
  })

  it.each([0, 4410, 10 * 88200])(
    'has the duration of its samples when the header declares %i bytes',
    async declaredBytes => {
      const file = joinBytes(createWavHeader(declaredBytes), ONE_SECOND_PCM)
      expect(await readDuration(file)).toBe(1000)
    }
  )

  it('counts the digital silence that follows a stale header', async () => {
    expect(await readDuration(joinBytes(createWavHeader(0), new Uint8Array(88200)))).toBe(1000)
  })

  it('excludes a padded chunk before the samples', async () => {
    const file = createWavFile({ durationMs: 1000 })
    const parts = [file.subarray(0, 36), createChunk('FLLR', 4043), file.subarray(36)]
    expect(await readDuration(joinBytes(...parts))).toBe(1000)
  })

  it('excludes a chunk after the samples', async () => {
    const file = joinBytes(createWavFile({ durationMs: 1000 }), createChunk('LIST', 4000))
    expect(await readDuration(file)).toBe(1000)
  })

  it('is empty if it has only a header', async () => {
    await expect(readDuration(createWavHeader(0))).rejects.toMatchObject({ code: 'emptyAudio' })
  })

  it('is unreadable if it is cut at any byte of its header', async () => {
    for (let sizeBytes = 0; sizeBytes < 44; sizeBytes++) {
      await expect(readDuration(createWavHeader(0).slice(0, sizeBytes))).rejects.toMatchObject({
        code: 'unreadableAudio'
      })
    }
  })
})

describe('an ADTS file', () => {
  it('has the duration of its frames', async () => {
    expect(await readDuration(createAdtsFrames(441))).toBe(10_240)
  })

  it.each([1, 6, 7, 371])('ignores a last frame that is cut after %i bytes', async cutBytes => {
    expect(await readDuration(createAdtsFrames(442).slice(0, 441 * 372 + cutBytes))).toBe(10_240)
  })

  it('rejects instead of reporting less when a read fails part-way', async () => {
    const bytes = createAdtsFile({ durationMs: 30_000 })
    async function readBytes(start, end) {
      if (end > 200_000) throw new Error('EIO')
      return bytes.slice(start, end)
    }
    await expect(readAudioDurationMs({ sizeBytes: bytes.length, readBytes })).rejects.toMatchObject(
      { code: 'readFailed' }
    )
  })
})

describe('an M4A file', () => {
  it('has the duration of its track', async () => {
    expect(await readDuration(await remuxBytes(createAdtsFrames(441)))).toBe(10_240)
  })

  it('is unreadable without its index', async () => {
    const file = await remuxBytes(createAdtsFrames(441))
    await expect(readDuration(file.slice(0, 100_000))).rejects.toMatchObject({
      code: 'unreadableAudio'
    })
  })
})

it('rejects a file that is not audio', async () => {
  await expect(readDuration(new Uint8Array(5000).fill(7))).rejects.toMatchObject({
    code: 'unreadableAudio'
  })
})
