import { createTimestamp } from '../../tools/timestamps'

// The settings that belong to the diary, so a backup carries them.
export const DEFAULT_DIARY_SETTINGS = {
  userDetails: {
    name: '',
    address: '',
    contact: '',
    noiseSource: '',
    caseReference: '',
    recipient: ''
  },
  nightHours: { nightStartHour: 23, nightEndHour: 7 }
}

/** Resolves to one `{ key, value, updatedAt }` for each setting that the user has changed. */
export async function listSettingRows(db) {
  const { rows } = await db.execute('SELECT key, value, updatedAt FROM settings ORDER BY key')
  return rows.map(row => ({ ...row, value: JSON.parse(row.value) }))
}

export async function getDiarySettings(db) {
  const rows = await listSettingRows(db)
  return { ...DEFAULT_DIARY_SETTINGS, ...Object.fromEntries(rows.map(row => [row.key, row.value])) }
}

export async function upsertSetting(db, { key, value, updatedAt = createTimestamp() }) {
  await db.execute('INSERT OR REPLACE INTO settings (key, value, updatedAt) VALUES (?, ?, ?)', [
    key,
    JSON.stringify(value),
    updatedAt
  ])
}
