import { DOCUMENT_DIRECTORY } from '../../dev/device/memoryDisk'
import { createStore } from '../../src/store'
import { selectCapture, startRecording, stopRecording } from '../../src/store/capture'
import { parseNoteRow } from '../../src/store/db/notesTable'
import { parseRecordingRow } from '../../src/store/db/recordingsTable'
import { launchApp } from '../../src/store/launch'
import { saveNote } from '../../src/store/notes'
import { setPreferences } from '../../src/store/preferences'
import { selectVisibleToast } from '../../src/store/toasts'
import { i18n } from '../../src/i18n/i18n'
import { createTestDevice } from '../support/testDevice'
import { createTestServices } from '../support/testServices'
import { createFaultInjector } from './faultInjector'

export const FORMATS = ['AAC', 'M4A', 'WAV']

/** The start of the name of a recording that starts as soon as the phone is created. */
export const FIRST_FILE_STEM = 'noise_2027-01-16_02-14-09'

afterEach(() => jest.useRealTimers())

/** Advances the fake clock, and lets the work that is waiting for no timer finish. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

/** Installs fake timers, and returns a simulated phone on which the app is not running yet. */
function createPhone({ now = '2027-01-16T02:14:09Z' } = {}) {
  jest.useFakeTimers({ now: new Date(now) })
  const device = createTestDevice()

  const phone = {
    device,
    store: null,
    faults: null,

    /** Kills any running process and starts another, without launching the app in it. */
    restartProcess() {
      phone.faults?.kill()
      jest.clearAllTimers()
      phone.faults = createFaultInjector(createTestServices(device), device)
      phone.store = createStore(phone.faults.services)
    },

    async launch() {
      phone.restartProcess()
      await phone.run(launchApp())
    },

    /**
     * Dispatches `action` and waits for the background work too. Resolves to its result, or to
     * undefined if it has not settled. Rejects if the action does.
     */
    async run(action) {
      const idle = advanceTime()
      const result = await Promise.race([phone.store.dispatch(action), idle.then(() => {})])
      await idle
      return result
    },

    /** Resolves to the id of the recording. */
    async start(format) {
      if (format) phone.store.dispatch(setPreferences({ lastFormat: format }))
      await phone.run(startRecording())
      return phone.getCapture().recordingId
    },

    stop: () => phone.run(stopRecording()),

    /** Resolves to the id of the recording. */
    async record(format, durationMs = 2000) {
      const recordingId = await phone.start(format)
      await advanceTime(durationMs)
      await phone.stop()
      return recordingId
    },

    addNote: (recordingId, description) =>
      phone.run(saveNote({ recordingId, values: { description } })),

    getServices: () => phone.store.dispatch((dispatch, getState, services) => services),
    getCapture: () => selectCapture(phone.store.getState()),

    /** The visible toast with its `text`, or null. */
    getToast() {
      const toast = selectVisibleToast(phone.store.getState())
      return toast ? { ...toast, text: i18n.t(toast.messageKey, toast.values) } : null
    },

    listRecordings: () =>
      device.database
        .execute('SELECT * FROM recordings ORDER BY startedAtMs, rowid')
        .rows.map(parseRecordingRow),

    listNotes: () =>
      device.database.execute('SELECT * FROM notes').rows.map(row => parseNoteRow(row)),

    listFileNames: () =>
      device.disk
        .listDirectory(DOCUMENT_DIRECTORY)
        .map(file => file.name)
        .sort(),

    readFile: fileName => device.disk.read(`${DOCUMENT_DIRECTORY}/${fileName}`),
    writeFile: (fileName, bytes) => device.disk.write(`${DOCUMENT_DIRECTORY}/${fileName}`, bytes),
    removeFile: fileName => device.disk.remove(`${DOCUMENT_DIRECTORY}/${fileName}`)
  }
  return phone
}

export async function launchPhone(options) {
  const phone = createPhone(options)
  await phone.launch()
  return phone
}
