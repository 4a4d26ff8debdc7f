import { createTestDevice } from '../../../test/support/testDevice'
import { createTestServices } from '../../../test/support/testServices'
import { migrateDatabase } from './migrations'

async function openDatabase() {
  const device = createTestDevice()
  const { db } = createTestServices(device)
  await db.open()
  return { db, database: device.database }
}

it('refuses a database from a newer release and leaves it untouched', async () => {
  const { db, database } = await openDatabase()
  await db.execute('PRAGMA user_version = 99')
  const originalBytes = database.exportBytes()

  await expect(migrateDatabase(db)).rejects.toMatchObject({ code: 'databaseTooNew' })

  expect(database.exportBytes()).toEqual(originalBytes)
})

it('rolls back the whole of a migration that fails', async () => {
  const { db } = await openDatabase()
  await db.execute('CREATE TABLE settings (conflicting)')

  await expect(migrateDatabase(db)).rejects.toThrow()

  const { rows } = await db.execute('SELECT name FROM sqlite_master')
  expect(rows).toEqual([{ name: 'settings' }])
})
