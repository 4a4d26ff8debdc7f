import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage'
import { getMockDevice } from './mockDevice'

export function createAsyncStorage() {
  return createFakeKeyValueStorage(getMockDevice())
}
