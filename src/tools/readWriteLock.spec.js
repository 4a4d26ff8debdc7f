import { createReadWriteLock } from './readWriteLock'

const flushPromises = () => new Promise(resolve => setImmediate(resolve))

it('delays an exclusive task until every shared hold is released', async () => {
  const lock = createReadWriteLock()
  const task = jest.fn()
  const release = await lock.acquireShared()

  const result = lock.runExclusive(task)
  await flushPromises()
  expect(task).not.toHaveBeenCalled()

  release()
  await result
  expect(task).toHaveBeenCalled()
})

it('does not delay a shared task behind a waiting exclusive one', async () => {
  const lock = createReadWriteLock()
  await lock.acquireShared()
  lock.runExclusive(() => {})

  await expect(lock.runShared(() => 'result')).resolves.toBe('result')
})

it('releases the hold of a task that throws', async () => {
  const lock = createReadWriteLock()

  await expect(lock.runExclusive(() => Promise.reject(new Error('failure')))).rejects.toThrow()

  await expect(lock.runShared(() => 'result')).resolves.toBe('result')
})
