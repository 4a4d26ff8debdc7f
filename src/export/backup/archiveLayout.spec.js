import { locateBackup } from './archiveLayout'

const createEntry = (path, sizeBytes = 10) => ({ path, sizeBytes, isEncrypted: false })

const createAudioEntries = count =>
  Array.from({ length: count }, (_, index) => createEntry(`noise_2025-01-06_01-00-00_${index}.wav`))

describe('locateBackup', () => {
  it('takes only the audio beside diary.json', () => {
    const { audioEntryPaths } = locateBackup(
      [
        'backup/diary.json',
        'backup/noise_2025-01-06_01-00-00.wav',
        'backup/old/noise_2025-01-06_02-00-00.wav',
        'noise_2025-01-06_03-00-00.wav'
      ].map(path => createEntry(path))
    )
    expect([...audioEntryPaths]).toEqual([
      ['noise_2025-01-06_01-00-00.wav', 'backup/noise_2025-01-06_01-00-00.wav']
    ])
  })

  it('counts unrelated files in the unpacked size', () => {
    const entries = [createEntry('diary.json', 5), createEntry('video.mp4', 900)]
    expect(locateBackup(entries).unpackedBytes).toBe(905)
  })

  it('accepts 100,000 audio files', () => {
    const entries = [createEntry('diary.json'), ...createAudioEntries(100_000)]
    expect(locateBackup(entries).audioEntryPaths.size).toBe(100_000)
  })

  it('refuses 100,001 audio files', () => {
    const entries = [createEntry('diary.json'), ...createAudioEntries(100_001)]
    expect(() => locateBackup(entries)).toThrow('entryCount 100001 exceeds')
  })

  it('refuses a diary.json over 200 MB', () => {
    const entries = [createEntry('diary.json', 200_000_001)]
    expect(() => locateBackup(entries)).toThrow('sizeBytes 200000001 exceeds')
  })
})
