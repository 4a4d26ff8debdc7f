import { FIRST_FILE_STEM, launchPhone } from '../../../../test/durability/testPhone'
import { deleteEntry } from '..'

let phone

beforeEach(async () => {
  phone = await launchPhone()
})

it('deletes the file, row and note of that recording only', async () => {
  const keptId = await phone.record('WAV')
  const deletedId = await phone.record('WAV')
  await phone.addNote(keptId, 'Kept')
  await phone.addNote(deletedId, 'Deleted')

  expect(await phone.run(deleteEntry(deletedId))).toBe(true)

  expect(phone.listRecordings()).toMatchObject([{ id: keptId }])
  expect(phone.listNotes()).toMatchObject([{ description: 'Kept' }])
  expect(phone.listFileNames()).toEqual([`${FIRST_FILE_STEM}.wav`])
})

it('deletes a written entry', async () => {
  const note = await phone.addNote(null, 'Barking')
  await phone.run(deleteEntry(note.id))
  expect(phone.listNotes()).toEqual([])
})

it('deletes a recording whose file is missing', async () => {
  const recordingId = await phone.record('WAV')
  phone.removeFile(`${FIRST_FILE_STEM}.wav`)

  await phone.run(deleteEntry(recordingId))

  expect(phone.listRecordings()).toEqual([])
})

it('deletes the source that an unfinished remux left', async () => {
  const isSourceRemoval = ({ name, args }) => name === 'files.remove' && args[0].endsWith('.aac')
  phone.faults.failCalls(isSourceRemoval)
  const recordingId = await phone.record('M4A')
  expect(phone.listFileNames()).toHaveLength(2)

  phone.faults.failCalls(() => false)
  await phone.run(deleteEntry(recordingId))

  expect(phone.listFileNames()).toEqual([])
})

it('refuses the recording in progress', async () => {
  const recordingId = await phone.start()

  expect(await phone.run(deleteEntry(recordingId))).toBe(false)

  expect(phone.listRecordings()).toHaveLength(1)
  expect(phone.getToast().text).toBe('Stop the recording before you delete it.')
})

it.each(['files.remove', 'transaction.execute'])('keeps everything if %s fails', async callName => {
  const recordingId = await phone.record('WAV')
  await phone.addNote(recordingId, 'Drilling')
  phone.faults.failCalls(({ name }) => name === callName)

  expect(await phone.run(deleteEntry(recordingId))).toBe(false)

  expect(phone.listRecordings()).toMatchObject([{ status: 'saved' }])
  expect(phone.listNotes()).toHaveLength(1)
  expect(phone.listFileNames()).toHaveLength(1)
  expect(phone.getToast().text).toBe('That could not be deleted. Try again.')
})
