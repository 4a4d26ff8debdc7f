import { createFakeServices } from '../../dev/fakes'

/** Creates the services of one process on `device`. */
export function createTestServices(device) {
  return createFakeServices(device)
}
