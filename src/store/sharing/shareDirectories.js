// The receiving app can read shared files long after the share sheet closes. So each share has its
// own cache directory, named `<epoch ms>-<id>`, which a later launch removes.
import { nanoid } from 'nanoid'

import { DAY_MS } from '../../tools/timestamps'

const getSharesRoot = files => `${files.cacheDirectory}/shares`

export async function createShareDirectory(files) {
  const directory = `${getSharesRoot(files)}/${Date.now()}-${nanoid(8)}`
  await files.makeDirectory(directory)
  return directory
}

export function removeExpiredShares() {
  return async (dispatch, getState, { files }) => {
    try {
      for (const { name } of await files.listDirectory(getSharesRoot(files))) {
        const ageMs = Date.now() - Number.parseInt(name, 10)
        if (ageMs >= DAY_MS) await files.remove(`${getSharesRoot(files)}/${name}`)
      }
    } catch {
      // The next launch retries.
    }
  }
}
