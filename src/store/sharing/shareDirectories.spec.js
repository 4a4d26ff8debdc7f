import { createTestDevice } from '../../../test/support/testDevice'
import { launchStore } from '../../../test/support/testStore'
import { HOUR_MS } from '../../tools/timestamps'
import { createShareDirectory } from './shareDirectories'

it.each([
  [23, true],
  [24, false]
])('at a launch %d h after a share, its directory exists: %s', async (hours, expectedToExist) => {
  jest.useFakeTimers()
  const device = createTestDevice()
  const directory = await createShareDirectory((await launchStore(device)).services.files)

  jest.setSystemTime(Date.now() + hours * HOUR_MS)
  await launchStore(device)

  expect(device.disk.stat(directory) !== null).toBe(expectedToExist)
})
