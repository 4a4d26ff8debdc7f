import { advanceTime, launchPhone } from '../../../../test/durability/testPhone'
import { setAutoStop } from '..'

let phone

beforeEach(async () => {
  phone = await launchPhone()
  phone.store.dispatch(setAutoStop(3000))
})

it('saves the recording as complete after the duration', async () => {
  await phone.start('WAV')
  await advanceTime(4000)
  expect(phone.listRecordings()).toMatchObject([{ status: 'saved', durationMs: 3000 }])
})

it('leaves a notice for a user who is asleep', async () => {
  await phone.start('WAV')
  await advanceTime(4000)

  expect(phone.getToast()).toMatchObject({
    text: 'Auto-stop ended your recording after 00:03. It is saved.',
    isPersistent: true
  })
})

it('has a stop time only during a recording', async () => {
  expect(phone.getCapture().autoStopAt).toBeNull()
  await phone.start()
  expect(phone.getCapture().autoStopAt).toBe('2027-01-16T02:14:12.000+00:00')
})

it('counts from now when it is set during a recording', async () => {
  await phone.start('WAV')
  await advanceTime(2000)

  phone.store.dispatch(setAutoStop(3000))
  await advanceTime(4000)

  expect(phone.listRecordings()).toMatchObject([{ status: 'saved', durationMs: 5000 }])
})

it('can be turned off during a recording', async () => {
  await phone.start()

  phone.store.dispatch(setAutoStop(null))
  await advanceTime(4000)

  expect(phone.getCapture()).toMatchObject({ status: 'recording', autoStopAt: null })
})

it('stays set for the next recording', async () => {
  await phone.record()
  expect(phone.getCapture()).toMatchObject({ autoStopMs: 3000, autoStopAt: null })
})
