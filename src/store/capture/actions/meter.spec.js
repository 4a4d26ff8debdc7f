import { advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { startMeter, stopMeter, subscribeToLevels } from '..'

let phone
let samples

const isMeterRunning = () => phone.device.microphone.capture?.fileName === null
const collectSamples = () => phone.store.dispatch(subscribeToLevels(sample => samples.push(sample)))

beforeEach(async () => {
  phone = await launchPhone()
  samples = []
  phone.device.microphone.getDbfs = index => (index === 0 ? -20 : -40)
})

it('emits idle levels without a position or a peak', async () => {
  collectSamples()
  await phone.run(startMeter())
  await advanceTime(200)

  expect(samples).toEqual([
    { level: 100, elapsedMs: null, peakLevel: null },
    { level: 80, elapsedMs: null, peakLevel: null }
  ])
})

it('writes no file while idle', async () => {
  await phone.run(startMeter())
  await advanceTime(1000)
  expect(phone.device.disk.listFilePaths('/app')).toEqual([])
})

it('gives a new subscriber the latest sample of a recording at once', async () => {
  await phone.start()
  await advanceTime(300)

  collectSamples()

  expect(samples).toEqual([{ level: 80, elapsedMs: 300, peakLevel: 100 }])
})

it('emits nothing to a listener that has unsubscribed', async () => {
  collectSamples()()
  await phone.run(startMeter())
  await advanceTime(200)
  expect(samples).toEqual([])
})

it('dispatches no action for a level sample or a checkpoint', async () => {
  await phone.start()
  await advanceTime(100)
  const listener = jest.fn()
  phone.store.subscribe(listener)

  await advanceTime(11_000)

  expect(listener).not.toHaveBeenCalled()
})

it('ends stopped after a quick start and stop', async () => {
  phone.store.dispatch(startMeter())
  await phone.run(stopMeter())
  expect(phone.device.microphone.capture).toBeNull()
})

it('resumes after a recording', async () => {
  await phone.run(startMeter())
  await phone.record()
  expect(isMeterRunning()).toBe(true)
})

it('does not resume after a recording that ends in the background', async () => {
  await phone.run(startMeter())
  await phone.start()
  await phone.run(stopMeter())

  await phone.stop()

  expect(phone.device.microphone.capture).toBeNull()
})

it('leaves a recording running when the meter is stopped', async () => {
  await phone.start()
  await phone.run(stopMeter())
  expect(phone.device.microphone.capture.fileName).toMatch('noise_')
})

it('is running after a call', async () => {
  await phone.run(startMeter())
  await phone.run(() => phone.device.microphone.capture.interrupt('call'))
  expect(isMeterRunning()).toBe(true)
})

it('reports a microphone that fails while idle', async () => {
  await phone.run(startMeter())
  await phone.run(() => phone.device.microphone.capture.interrupt('microphoneError'))
  expect(phone.getCapture().recorderError).toBe('recorderUnavailable')
})

it('reports an unavailable recorder until a retry succeeds', async () => {
  phone.device.microphone.isAvailable = false
  await phone.run(startMeter())
  expect(phone.getCapture().recorderError).toBe('recorderUnavailable')

  phone.device.microphone.isAvailable = true
  await phone.run(startMeter())
  expect(phone.getCapture().recorderError).toBeNull()
  expect(isMeterRunning()).toBe(true)
})
