/**
 * Any number of shared holders, or one exclusive holder. A waiting exclusive request does not delay
 * shared requests, so a background task never makes the user wait for an unrelated holder.
 */
export function createReadWriteLock() {
  let sharedCount = 0
  let isHeldExclusively = false
  let waiters = []

  const waitForRelease = () => new Promise(resolve => waiters.push(resolve))

  function notifyWaiters() {
    waiters.forEach(resolve => resolve())
    waiters = []
  }

  /** Resolves to a function that releases the hold. Call it once. */
  async function acquireShared() {
    while (isHeldExclusively) await waitForRelease()
    sharedCount++
    return () => {
      sharedCount--
      notifyWaiters()
    }
  }

  async function runShared(task) {
    const release = await acquireShared()
    try {
      return await task()
    } finally {
      release()
    }
  }

  async function runExclusive(task) {
    while (isHeldExclusively || sharedCount > 0) await waitForRelease()
    isHeldExclusively = true
    try {
      return await task()
    } finally {
      isHeldExclusively = false
      notifyWaiters()
    }
  }

  return { acquireShared, runShared, runExclusive }
}
