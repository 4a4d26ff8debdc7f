import { startMockProcess } from '../mocks/mockDevice'
import { createTestDevice } from '../support/testDevice'

/**
 * Runs the tests of `defineTests(setUp)` against the fake and against the phone adapter.
 * `setUp()` returns `{ device, service }` on a new device, and `setUp(device)` starts another
 * process on an existing one.
 */
export function describeContract(serviceName, { createFake, createAdapter }, defineTests) {
  describe.each([
    ['fake', createFake],
    ['adapter', () => createAdapter()]
  ])(`${serviceName} %s`, (implementationName, createService) => {
    defineTests((device = createTestDevice()) => {
      startMockProcess(device)
      return { device, service: createService(device) }
    })
  })
}
