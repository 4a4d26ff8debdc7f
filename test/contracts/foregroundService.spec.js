import { AppState, Platform } from 'react-native'

import { createFakeForegroundService } from '../../dev/fakes/fakeForegroundService'
import { createForegroundService } from '../../src/services/foregroundService'
import { startMockProcess } from '../mocks/mockDevice'
import { createTestDevice } from '../support/testDevice'
import { describeContract } from './describeContract'

const OPTIONS = {
  channelName: 'Recording',
  title: 'Recording noise',
  body: 'Tap to open',
  stopLabel: 'Stop',
  startedAtMs: 1_800_000_000_000
}
const IMPLEMENTATIONS = {
  createFake: createFakeForegroundService,
  createAdapter: createForegroundService
}

const flushPromises = () => new Promise(resolve => setImmediate(resolve))

function setUpAdapter() {
  const device = createTestDevice()
  startMockProcess(device)
  return { device, service: createForegroundService() }
}

beforeEach(() => {
  AppState.currentState = 'active'
})

describeContract('foregroundService', IMPLEMENTATIONS, setUp => {
  it('leaves nothing running when it is stopped while starting', async () => {
    const { device, service } = setUp()
    await Promise.all([service.start(OPTIONS), service.stop()])
    await flushPromises()
    expect(device.foregroundService).toBeNull()
  })

  it('accepts a stop when it is not running', async () => {
    await expect(setUp().service.stop()).resolves.toBeUndefined()
  })

  if (Platform.OS === 'android') {
    it('runs until it is stopped', async () => {
      const { device, service } = setUp()
      await service.start(OPTIONS)
      await flushPromises()
      expect(device.foregroundService).toMatchObject({ title: 'Recording noise' })
    })

    it.each([true, false])('reports Stop when isAppVisible is %s', async isAppVisible => {
      const { device, service } = setUp()
      const onStop = jest.fn()
      service.addStopListener(onStop)
      await service.start(OPTIONS)
      device.foregroundService.pressStop({ isAppVisible })
      expect(onStop).toHaveBeenCalledTimes(1)
    })
  }
})

if (Platform.OS === 'android') {
  describe('foregroundService adapter on Android', () => {
    it('shows the timer and the Stop action once the user allows notifications', async () => {
      const { device, service } = setUpAdapter()
      await service.start(OPTIONS)
      await flushPromises()

      expect(device.foregroundService.visibleNotification.android).toMatchObject({
        asForegroundService: true,
        foregroundServiceTypes: [128],
        showChronometer: true,
        timestamp: OPTIONS.startedAtMs,
        actions: [{ title: 'Stop' }]
      })
    })

    it.each([
      ['refuses notifications', 'blocked'],
      ['never answers the prompt', new Promise(() => {})]
    ])('runs when the user %s', async (description, promptResult) => {
      const { device, service } = setUpAdapter()
      device.notifications.promptResult = promptResult
      await service.start(OPTIONS)
      await flushPromises()
      expect(device.foregroundService).toMatchObject({ visibleNotification: null })
    })

    it('does not restart when the user answers the prompt after the stop', async () => {
      const { device, service } = setUpAdapter()
      let answerPrompt
      device.notifications.promptResult = new Promise(resolve => {
        answerPrompt = resolve
      })
      await service.start(OPTIONS)
      await service.stop()
      answerPrompt('granted')
      await flushPromises()
      expect(device.foregroundService).toBeNull()
    })

    it('refuses to start in the background, which would crash the app', async () => {
      const { service } = setUpAdapter()
      AppState.currentState = 'background'
      await expect(service.start(OPTIONS)).rejects.toMatchObject({ code: 'appInBackground' })
    })

    it('finishes its background task at the stop', async () => {
      const { device, service } = setUpAdapter()
      await service.start(OPTIONS)
      const runningService = device.foregroundService
      await service.stop()
      await flushPromises()
      expect(runningService.isTaskRunning).toBe(false)
    })
  })
} else {
  it('starts no service on iOS', async () => {
    const { device, service } = setUpAdapter()
    await service.start(OPTIONS)
    expect(device.foregroundService).toBeNull()
  })
}
