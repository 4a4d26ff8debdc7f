import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage'
import { createKeyValueStorage } from '../../src/services/keyValueStorage'
import { describeContract } from './describeContract'

const IMPLEMENTATIONS = {
  createFake: createFakeKeyValueStorage,
  createAdapter: createKeyValueStorage
}

describeContract('keyValueStorage', IMPLEMENTATIONS, setUp => {
  it('keeps a value for the next process', async () => {
    const { device, service } = setUp()
    await service.setItem('format', 'WAV')
    expect(await setUp(device).service.getItem('format')).toBe('WAV')
  })

  it('reads a removed key as null', async () => {
    const { service } = setUp()
    await service.setItem('format', 'WAV')
    await service.removeItem('format')
    expect(await service.getItem('format')).toBeNull()
  })
})
