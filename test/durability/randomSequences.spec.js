import fc from 'fast-check'

import { startMeter, startRecording, stopMeter, stopRecording } from '../../src/store/capture'
import { launchApp } from '../../src/store/launch'
import { setPreferences } from '../../src/store/preferences'
import { deleteEntry } from '../../src/store/recordings'
import { createDiaryModel } from './diaryModel'
import { FORMATS, advanceTime, launchPhone } from './testPhone'

const SEED = 20270116
const SEQUENCE_COUNT = 1000

function pickRecording(phone, variant) {
  const recordings = phone.listRecordings()
  return recordings[variant % recordings.length]
}

function dispatchTogether(phone, actions) {
  return phone.run(dispatch => Promise.all(actions.map(action => dispatch(action))))
}

// `variant` is a random integer that selects among the forms of a step.
const STEPS = {
  start: ({ phone, variant }) => phone.start(FORMATS[variant % FORMATS.length]),

  stop: ({ phone }) => phone.stop(),

  doubleTap({ phone, variant }) {
    const actions = [variant & 1, variant & 2].map(bit =>
      bit ? startRecording() : stopRecording()
    )
    return dispatchTogether(phone, actions)
  },

  async note({ phone, model, variant, stepIndex }) {
    const recording = pickRecording(phone, variant)
    if (!recording) return
    await phone.addNote(recording.id, `Note ${stepIndex}`)
    model.noteSaved(recording.id, `Note ${stepIndex}`, true)
  },

  async delete({ phone, model, variant }) {
    const recording = pickRecording(phone, variant)
    if (!recording) return
    const wasDeleted = await phone.run(deleteEntry(recording.id))
    expect(wasDeleted).toBe(recording.status !== 'recording')
    if (wasDeleted) model.recordingDeleted(recording, true)
  },

  background: ({ phone }) => phone.run(stopMeter()),

  // Android launches the app again if it destroyed the Activity.
  foreground: ({ phone, variant }) =>
    dispatchTogether(phone, variant & 1 ? [launchApp(), startMeter()] : [startMeter()]),

  interruption: ({ phone, variant }) =>
    phone.run(() =>
      phone.device.microphone.capture?.interrupt(variant & 1 ? 'call' : 'writeError')
    ),

  relaunch: ({ phone }) => phone.launch()
}

const stepArbitrary = fc.record({
  // Starts and stops are repeated, so that most sequences make a recording.
  name: fc.constantFrom(...Object.keys(STEPS), 'start', 'start', 'stop'),
  variant: fc.nat(11),
  waitMs: fc.constantFrom(0, 0, 300, 1100)
})

function expectNothingRunning(phone) {
  expect(phone.getCapture().status).toBe('idle')
  expect(phone.device.microphone.capture).toBeNull()
  expect(phone.device.foregroundService).toBeNull()
}

async function runSequence(steps) {
  const phone = await launchPhone()
  const model = createDiaryModel(phone)
  phone.store.dispatch(setPreferences({ lastFormat: 'M4A' }))

  for (const [stepIndex, { name, variant, waitMs }] of steps.entries()) {
    await STEPS[name]({ phone, model, variant, stepIndex })
    await advanceTime(waitMs)
    if (phone.getCapture().status === 'idle') expect(phone.device.foregroundService).toBeNull()
  }
  await phone.run(startMeter())
  await dispatchTogether(phone, [stopRecording(), stopMeter()])

  expect(phone.faults.countListeners('recorder.addLevelListener')).toBe(1)
  expectNothingRunning(phone)
  await model.expectConsistentDiary()
  phone.device.database.close()
}

it(`keeps every recording and note through ${SEQUENCE_COUNT} random sequences of actions`, async () => {
  const sequences = fc.array(stepArbitrary, { minLength: 3, maxLength: 12 })
  await fc.assert(fc.asyncProperty(sequences, runSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT
  })
})
