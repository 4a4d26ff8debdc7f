import { buildDiary, buildWrittenEntry } from '../../../test/backup/diaryRows'
import { createManifestWriter, decodeManifest, summarizeManifest } from './manifest'

const serializeManifest = manifest =>
  JSON.stringify({ format: 'earwitness-backup', version: 1, ...manifest })

function buildManifest(overrides) {
  const diary = buildDiary()
  return {
    ...diary,
    createdAt: '2025-04-01T09:00:00.000+01:00',
    recordings: diary.recordings.map(({ audio, ...recording }) => recording),
    files: [{ fileName: diary.recordings[0].fileName, sizeBytes: 20, sha256: 'ab'.repeat(32) }],
    ...overrides
  }
}

function getDecodingError(mutateJson) {
  const json = JSON.parse(serializeManifest(buildManifest()))
  mutateJson(json)
  try {
    decodeManifest(Buffer.from(JSON.stringify(json)))
  } catch ({ code, details }) {
    return { code, ...details }
  }
}

describe('createManifestWriter', () => {
  it('joins pages of rows, empty ones too, into one document', async () => {
    const { createdAt, ...sections } = buildManifest({ settings: [] })
    const chunks = []
    const writer = createManifestWriter(createdAt, bytes => chunks.push(bytes))
    for (const [section, rows] of Object.entries(sections)) {
      for (const page of [rows.slice(0, 1), rows.slice(1), []])
        await writer.writeRows(section, page)
    }
    await writer.finish()
    expect(decodeManifest(Buffer.concat(chunks))).toEqual({ createdAt, ...sections })
  })
})

describe('decodeManifest', () => {
  it.each([
    '../noise_2025-01-06_01-00-00.m4a',
    '/noise_2025-01-06_01-00-00.m4a',
    'noise_2025-01-06_01-00-00.m4a/../diary.db',
    'noise_2025-01-06_01-00-00.m4a\n',
    'noise_2025-01-06_02-00-00.m4a',
    ''
  ])('refuses the file name %j', fileName => {
    expect(getDecodingError(json => (json.recordings[2].fileName = fileName))).toEqual({
      code: 'invalidFileName',
      section: 'recordings',
      rowNumber: 3
    })
  })

  it.each([
    ['recordings', { id: 'recording-0' }],
    ['recordings', { status: 'recording' }],
    ['recordings', { format: 'WAV' }],
    ['recordings', { startedAt: '2025-02-30T01:00:00.000+00:00' }],
    ['recordings', { startedAt: '2025-01-06T01:00:00' }],
    ['recordings', { levelHistory: [60, 'loud'] }],
    ['notes', { recordingId: 'recording-0' }],
    ['notes', { recordingId: 'absent' }],
    ['notes', { noiseType: 'unknown' }],
    ['notes', { description: 'x'.repeat(2001) }]
  ])('names the invalid row of %s, case %#', (section, fields) => {
    expect(getDecodingError(json => Object.assign(json[section][1], fields))).toEqual({
      code: 'invalidRow',
      section,
      rowNumber: 2
    })
  })

  it('names a missing section', () => {
    expect(getDecodingError(json => delete json.notes)).toEqual({
      code: 'invalidSection',
      section: 'notes'
    })
  })

  it('reports a newer version, whatever its contents', () => {
    const error = getDecodingError(json => Object.assign(json, { version: 2, notes: {} }))
    expect(error).toEqual({ code: 'newerVersion' })
  })

  it('refuses text in another encoding instead of altering it', () => {
    const text = serializeManifest(
      buildManifest({ notes: [buildWrittenEntry(0, { effect: 'Café' })] })
    )
    expect(() => decodeManifest(Buffer.from(text, 'latin1'))).toThrow('not UTF-8')
  })
})

describe('summarizeManifest', () => {
  it('spans the dates of both kinds of entry', () => {
    expect(summarizeManifest(buildManifest({ notes: [buildWrittenEntry(48)] }))).toMatchObject({
      recordingCount: 3,
      writtenEntryCount: 1,
      fromDate: '2025-01-06',
      toDate: '2025-01-08'
    })
  })
})
