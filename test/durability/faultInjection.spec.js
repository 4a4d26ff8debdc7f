import { startRecording, stopRecording } from '../../src/store/capture'
import { launchApp } from '../../src/store/launch'
import { saveNote } from '../../src/store/notes'
import { setPreferences } from '../../src/store/preferences'
import { deleteEntry } from '../../src/store/recordings'
import { createDiaryModel } from './diaryModel'
import { FORMATS, advanceTime, launchPhone } from './testPhone'

const READ_ONLY_METHODS = /\.(getSize|getFreeBytes|listDirectory|readBytes|computeSha256|check\w+)$/

function isReadOnly({ name, args }) {
  return READ_ONLY_METHODS.test(name) || (name.endsWith('.execute') && /^\s*SELECT/.test(args[0]))
}

async function startWithNote(phone, model, durationMs) {
  const recordingId = await phone.start()
  await advanceTime(durationMs)
  await phone.addNote(recordingId, 'Bass through the wall')
  model.noteSaved(recordingId, 'Bass through the wall', true)
  return recordingId
}

// Each function prepares the phone, and resolves to the operation that receives the fault. A stop
// includes the remux of an M4A and the hashing that follow it.
const OPERATIONS = {
  start: async phone => async () => {
    await phone.run(startRecording())
    await advanceTime(1200)
  },

  async checkpoint(phone, model) {
    await startWithNote(phone, model, 4800)
    return () => advanceTime(400)
  },

  async 'stop and remux'(phone, model) {
    await startWithNote(phone, model, 1200)
    return () => phone.run(stopRecording())
  },

  async 'stop under 1 s'(phone, model) {
    await startWithNote(phone, model, 500)
    return () => phone.run(stopRecording())
  },

  async 'note save'(phone, model) {
    const recordingId = await startWithNote(phone, model, 1200)
    return async () => {
      const values = { description: 'And shouting' }
      const savedNote = await phone.run(saveNote({ recordingId, values })).catch(() => null)
      model.noteSaved(recordingId, values.description, Boolean(savedNote))
    }
  },

  async delete(phone, model) {
    await startWithNote(phone, model, 1200)
    await phone.stop()
    await phone.record(undefined, 1100)
    const [recording] = phone.listRecordings()
    return async () => model.recordingDeleted(recording, await phone.run(deleteEntry(recording.id)))
  },

  async recovery(phone, model) {
    await startWithNote(phone, model, 1200)
    phone.restartProcess()
    return () => phone.run(launchApp())
  }
}

/** `fault` is `{ callIndex, kind, timing }`, or null. Resolves to the operation's service calls. */
async function runWithFault(operationName, format, fault) {
  const phone = await launchPhone()
  const model = createDiaryModel(phone)
  phone.store.dispatch(setPreferences({ lastFormat: format }))
  const runOperation = await OPERATIONS[operationName](phone, model)

  const calls = []
  phone.faults.intercept(async call => {
    calls.push(call)
    if (calls.length - 1 !== fault?.callIndex) return call.run()
    if (fault.timing === 'after') await call.run()
    if (fault.kind === 'kill') phone.faults.kill()
    throw new Error(`Injected failure of ${call.name}`)
  })
  await runOperation()
  const operationCalls = [...calls]

  if (fault?.kind === 'error') {
    // The process survives an error, so it must be able to end what it started.
    await phone.stop()
    expect(phone.getCapture().status).toBe('idle')
    expect(phone.device.microphone.capture).toBeNull()
    expect(phone.device.foregroundService).toBeNull()
  }
  await phone.launch()
  await model.expectConsistentDiary()
  for (const recording of phone.listRecordings()) expect(recording.format).toBe(format)
  phone.device.database.close()
  return operationCalls
}

function listFaults(calls) {
  return calls.flatMap((call, callIndex) =>
    (isReadOnly(call) ? ['before'] : ['before', 'after']).flatMap(timing =>
      ['kill', 'error'].map(kind => ({ name: call.name, callIndex, kind, timing }))
    )
  )
}

describe.each(FORMATS)('in %s, no audio or note is lost and no row or file is orphaned', format => {
  it.each(Object.keys(OPERATIONS))(
    'by a kill or an I/O error at any service call of: %s',
    async operationName => {
      const faults = listFaults(await runWithFault(operationName, format, null))
      expect(faults.length).toBeGreaterThan(0)

      for (const fault of faults) {
        const calls = await runWithFault(operationName, format, fault).catch(error => {
          error.message = `With the fault ${JSON.stringify(fault)}: ${error.message}`
          throw error
        })
        expect(calls[fault.callIndex].name).toBe(fault.name)
      }
    }
  )
})
