import { createFakeDb } from '../../dev/fakes/fakeDb'
import { createDb } from '../../src/services/db'
import { describeContract } from './describeContract'

const INSERT_SQL = 'INSERT INTO parent (name) VALUES (?)'

describeContract('db', { createFake: createFakeDb, createAdapter: createDb }, setUp => {
  async function openWithTables() {
    const { service: db } = setUp()
    await db.open()
    await db.execute('CREATE TABLE parent (name TEXT PRIMARY KEY)')
    await db.execute('CREATE TABLE child (parentName TEXT REFERENCES parent (name))')
    return db
  }

  async function selectNames(db) {
    const { rows } = await db.execute('SELECT name FROM parent')
    return rows.map(row => row.name)
  }

  it('opens on a retry after a failure', async () => {
    const { device, service: db } = setUp()
    device.database.isUnavailable = true
    await expect(db.open()).rejects.toMatchObject({ code: 'databaseError' })

    device.database.isUnavailable = false
    await db.open()
    expect((await db.execute('SELECT 1 AS value')).rows).toEqual([{ value: 1 }])
  })

  it('stores a parameter as text', async () => {
    const db = await openWithTables()
    const name = "'); DROP TABLE parent; -- 🔊"

    expect(await db.execute(INSERT_SQL, [name])).toMatchObject({ rowsAffected: 1 })
    expect(await selectNames(db)).toEqual([name])
  })

  it('enforces foreign keys', async () => {
    const db = await openWithTables()
    await expect(db.execute("INSERT INTO child VALUES ('absent')")).rejects.toMatchObject({
      code: 'databaseError',
      message: expect.stringContaining('FOREIGN KEY')
    })
  })

  it('rejects a Date parameter', async () => {
    const db = await openWithTables()
    await expect(db.execute(INSERT_SQL, [new Date()])).rejects.toThrow('Date')
  })

  it('reports a full disk', async () => {
    const db = await openWithTables()
    await db.execute('PRAGMA max_page_count = 1')
    await expect(db.execute(INSERT_SQL, ['x'.repeat(100_000)])).rejects.toMatchObject({
      code: 'storageFull'
    })
  })

  it("commits a transaction and resolves to its callback's result", async () => {
    const db = await openWithTables()
    const result = await db.runTransaction(async ({ execute }) => {
      await execute(INSERT_SQL, ['committed'])
      return 'result'
    })
    expect([result, await selectNames(db)]).toEqual(['result', ['committed']])
  })

  it('rolls back a failed transaction, but not a statement sent during it', async () => {
    const db = await openWithTables()
    const transaction = db.runTransaction(async ({ execute }) => {
      await execute(INSERT_SQL, ['inside'])
      throw new Error('callback failed')
    })
    const statement = db.execute(INSERT_SQL, ['outside'])

    await expect(transaction).rejects.toThrow('callback failed')
    await statement
    expect(await selectNames(db)).toEqual(['outside'])
  })
})
