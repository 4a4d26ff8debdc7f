import { createFakePermissions } from '../../dev/fakes/fakePermissions'
import { createPermissions } from '../../src/services/permissions'
import { describeContract } from './describeContract'

const IMPLEMENTATIONS = { createFake: createFakePermissions, createAdapter: createPermissions }

describeContract('permissions', IMPLEMENTATIONS, setUp => {
  function setUpMicrophone(microphoneState) {
    const { device, service } = setUp()
    Object.assign(device.microphone, microphoneState)
    return service
  }

  it('reports a granted microphone', async () => {
    expect(await setUpMicrophone({ permission: 'granted' }).checkMicrophone()).toBe('granted')
  })

  it('does not prompt on a check', async () => {
    const permissions = setUpMicrophone({ permission: 'undetermined', promptResult: 'granted' })
    expect(await permissions.checkMicrophone()).toBe('denied')
  })

  it.each(['granted', 'blocked'])('resolves a request to the answer %s', async promptResult => {
    const permissions = setUpMicrophone({ permission: 'undetermined', promptResult })
    expect(await permissions.requestMicrophone()).toBe(promptResult)
  })

  it('does not prompt again once blocked', async () => {
    const permissions = setUpMicrophone({ permission: 'blocked', promptResult: 'granted' })
    expect(await permissions.requestMicrophone()).toBe('blocked')
  })

  it('opens the system settings', async () => {
    const { device, service } = setUp()
    await service.openSettings()
    expect(device.openedSettingsCount).toBe(1)
  })
})
