import { CodedError } from '../../tools/errors'

// Each element migrates from `user_version` index to index + 1. Never edit a released migration.
const MIGRATIONS = [
  [
    `CREATE TABLE recordings (
      id TEXT PRIMARY KEY NOT NULL,
      fileName TEXT NOT NULL UNIQUE,
      format TEXT NOT NULL CHECK (format IN ('AAC', 'WAV', 'M4A')),
      targetFormat TEXT,
      sampleRate INTEGER NOT NULL,
      channels INTEGER NOT NULL,
      startedAt TEXT NOT NULL,
      startedAtMs INTEGER NOT NULL,
      localDate TEXT NOT NULL,
      endedAt TEXT,
      durationMs INTEGER NOT NULL DEFAULT 0,
      peakLevel INTEGER,
      peakAmplitudeDbfs REAL,
      levelHistory TEXT NOT NULL DEFAULT '[]',
      silencedMs INTEGER NOT NULL DEFAULT 0,
      fileSizeBytes INTEGER NOT NULL DEFAULT 0,
      sha256 TEXT,
      status TEXT NOT NULL CHECK (status IN ('recording', 'saved', 'interrupted', 'missingFile')),
      interruptionReason TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    'CREATE INDEX recordingsByDate ON recordings (localDate, startedAtMs)',
    'CREATE INDEX recordingsByStatus ON recordings (status)',
    'CREATE INDEX recordingsBySha256 ON recordings (sha256)',
    'CREATE INDEX recordingsByTargetFormat ON recordings (targetFormat) WHERE targetFormat NOT NULL',
    `CREATE TABLE notes (
      id TEXT PRIMARY KEY NOT NULL,
      recordingId TEXT UNIQUE REFERENCES recordings (id) ON DELETE CASCADE,
      noiseStart TEXT,
      noiseEnd TEXT,
      isOngoing INTEGER NOT NULL DEFAULT 0,
      description TEXT NOT NULL DEFAULT '',
      effect TEXT NOT NULL DEFAULT '',
      noiseType TEXT,
      room TEXT,
      loudness TEXT,
      effectTags TEXT NOT NULL DEFAULT '[]',
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      -- Derived from the columns above on every write.
      noiseStartMs INTEGER,
      localDate TEXT,
      createdAtMs INTEGER NOT NULL,
      searchText TEXT NOT NULL,
      CHECK (recordingId IS NOT NULL OR noiseStart IS NOT NULL)
    )`,
    'CREATE INDEX notesByRecordingAndDate ON notes (recordingId, localDate)',
    'CREATE INDEX notesByCreation ON notes (createdAtMs)',
    'CREATE INDEX ongoingNotes ON notes (createdAtMs) WHERE isOngoing',
    `CREATE TABLE settings (
      key TEXT PRIMARY KEY NOT NULL,
      value TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE VIEW diaryEntries AS
      SELECT recordings.id, recordings.id AS recordingId, notes.id AS noteId,
        recordings.localDate, startedAt, startedAtMs, status = 'recording' AS isInProgress
      FROM recordings LEFT JOIN notes ON notes.recordingId = recordings.id
      UNION ALL
      SELECT id, NULL, id, localDate, noiseStart, noiseStartMs, 0
      FROM notes WHERE recordingId IS NULL`
  ]
]

/** Rejects with code `databaseTooNew`, without writing, if a later release made the database. */
export async function migrateDatabase(db) {
  const { rows } = await db.execute('PRAGMA user_version')
  const version = rows[0].user_version
  if (version > MIGRATIONS.length) {
    throw new CodedError('databaseTooNew', `user_version ${version} exceeds ${MIGRATIONS.length}`)
  }

  for (let index = version; index < MIGRATIONS.length; index++) {
    await db.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[index]) await transaction.execute(statement)
      await transaction.execute(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
