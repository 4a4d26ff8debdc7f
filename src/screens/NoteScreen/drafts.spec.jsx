import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  listNoteRows,
  pressControls,
  relaunchApp,
  renderApp,
  typeText
} from '../../../test/support/renderApp'

const DRAFT_NOTICE = 'Finish the note you started'

it('restores a half-typed entry after a kill', async () => {
  const { device } = await renderApp()
  await pressControls('Write entry', 'Dog')
  await typeText('Description', 'Barking since')

  await relaunchApp(device)
  await pressControls(DRAFT_NOTICE, 'Save')

  expect(listNoteRows(device)).toMatchObject([{ noiseType: 'dog', description: 'Barking since' }])
})

it('restores a half-typed note onto its recovered recording', async () => {
  const { device } = await renderApp()
  await pressControls('Start recording', 'Add note')
  await advanceTime(2000)
  await typeText('Description', 'Bass')

  await relaunchApp(device)
  await pressControls(DRAFT_NOTICE, 'Save')

  expect(listNoteRows(device)).toMatchObject([
    { recordingId: expect.any(String), description: 'Bass' }
  ])
})

it('saves the draft as a written entry if its recording was not kept', async () => {
  const { device } = await renderApp()
  await pressControls('Start recording', 'Add note', 'Clear start time')
  await typeText('Description', 'Bass')
  device.microphone.capture.release()
  device.disk.listFilePaths('/app').forEach(path => device.disk.write(path, new Uint8Array(0)))

  await relaunchApp(device)
  await pressControls(DRAFT_NOTICE, 'Save')

  expect(listNoteRows(device)).toMatchObject([{ recordingId: null, description: 'Bass' }])
})

it('keeps a draft while another note is written', async () => {
  const { device } = await renderApp()
  await pressControls('Write entry')
  await typeText('Description', 'First')
  await relaunchApp(device)

  await pressControls('Start recording', 'Add note', 'Dog', 'Save', DRAFT_NOTICE)

  expect(screen.getByDisplayValue('First')).toBeOnTheScreen()
})

it('forgets the draft once the note is saved', async () => {
  const { device } = await renderApp()
  await pressControls('Write entry', 'Dog', 'Save')

  await relaunchApp(device)

  expect(screen.queryByText(DRAFT_NOTICE)).toBeNull()
})
