import { advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { checkMicrophone, openMicrophoneSettings, requestMicrophone, startMeter } from '..'

let phone
let microphone

const getPermission = () => phone.getCapture().microphonePermission

async function refusePrompt() {
  microphone.promptResult = 'blocked'
  await phone.run(requestMicrophone())
}

beforeEach(async () => {
  phone = await launchPhone()
  microphone = phone.device.microphone
  microphone.permission = 'undetermined'
})

it('does not prompt for a check or for the meter', async () => {
  await phone.run(checkMicrophone())
  await phone.run(startMeter())

  expect(getPermission()).toBe('undetermined')
  expect(microphone.permission).toBe('undetermined')
})

it('starts a requested meter once the user allows it', async () => {
  await phone.run(startMeter())
  await phone.run(requestMicrophone())
  expect(microphone.capture).not.toBeNull()
})

it('remembers a block over a relaunch', async () => {
  await refusePrompt()
  await advanceTime(100)

  await phone.launch()
  await phone.run(checkMicrophone())

  expect(getPermission()).toBe('blocked')
})

it('shows a refusal that can be asked again as blocked until a relaunch', async () => {
  phone.faults.intercept(call => (call.name.startsWith('permissions.') ? 'denied' : call.run()))
  await phone.run(requestMicrophone())
  await phone.run(checkMicrophone())
  expect(getPermission()).toBe('blocked')

  await advanceTime(100)
  await phone.launch()
  await phone.run(checkMicrophone())
  expect(getPermission()).toBe('undetermined')
})

it('notices a permission that was granted in Settings', async () => {
  await refusePrompt()
  microphone.permission = 'granted'

  await phone.run(checkMicrophone())

  expect(getPermission()).toBe('granted')
})

it('reports a recorder error if the permission cannot be read', async () => {
  phone.faults.failCalls(({ name }) => name === 'permissions.checkMicrophone')
  await phone.run(checkMicrophone())
  expect(phone.getCapture().recorderError).toBe('recorderUnavailable')
})

it('opens Settings', async () => {
  await phone.run(openMicrophoneSettings())
  expect(phone.device.openedSettingsCount).toBe(1)
})

it('says so if Settings does not open', async () => {
  phone.faults.failCalls(({ name }) => name === 'permissions.openSettings')
  await phone.run(openMicrophoneSettings())
  expect(phone.getToast().text).toMatch('Settings did not open')
})
