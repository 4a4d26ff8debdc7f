import { createFakeDocumentPicker } from '../../dev/fakes/fakeDocumentPicker'
import { createDocumentPicker } from '../../src/services/documentPicker'
import { describeContract } from './describeContract'

const DOCUMENT = { name: 'My backup 100%.zip', bytes: new Uint8Array([1, 2, 3]) }
const SAVE_REQUEST = { path: `/app/cache/${DOCUMENT.name}`, mimeType: 'application/zip' }

const factories = { createFake: createFakeDocumentPicker, createAdapter: createDocumentPicker }

describeContract('documentPicker', factories, setUp => {
  function setUpPick(pickedDocument = DOCUMENT) {
    const { device, service } = setUp()
    device.pickedDocument = pickedDocument
    return { device, service }
  }

  function setUpSave(saveDialogResult) {
    const { device, service } = setUp()
    device.disk.write(SAVE_REQUEST.path, DOCUMENT.bytes)
    device.saveDialogResult = saveDialogResult
    return { device, service }
  }

  it('resolves to the name and a local copy of the picked file', async () => {
    const { device, service } = setUpPick()
    const { name, path } = await service.pickFile()
    expect({ name, bytes: device.disk.read(path) }).toEqual(DOCUMENT)
  })

  it('resolves to null when the user cancels picking', async () => {
    expect(await setUpPick(null).service.pickFile()).toBeNull()
  })

  it('rejects an empty file', async () => {
    const { service } = setUpPick({ ...DOCUMENT, bytes: new Uint8Array(0) })
    await expect(service.pickFile()).rejects.toMatchObject({ code: 'emptyFile' })
  })

  it('rejects when the disk is already full', async () => {
    const { device, service } = setUpPick()
    device.disk.setFreeBytes(0)
    await expect(service.pickFile()).rejects.toMatchObject({ code: 'storageFull' })
  })

  it('leaves no partial copy when the disk fills', async () => {
    const { device, service } = setUpPick({ ...DOCUMENT, bytes: new Uint8Array(3_000_000) })
    device.disk.setFreeBytes(2_000_000)
    await expect(service.pickFile()).rejects.toMatchObject({ name: 'CodedError' })
    expect(device.disk.listFilePaths('/app/cache')).toEqual([])
  })

  it('removes the copy that an earlier process left, and no other cached file', async () => {
    const { device, service } = setUpPick()
    const otherDirectory = '/app/cache/00000000-0000-4000-8000-000000000000'
    device.disk.makeDirectory(otherDirectory)
    device.disk.write(`${otherDirectory}/other`, DOCUMENT.bytes)
    await service.pickFile()
    await setUp(device).service.removeCopies()
    expect(device.disk.listFilePaths('/app/cache')).toEqual([`${otherDirectory}/other`])
  })

  it('saves a file under its own name', async () => {
    const { device, service } = setUpSave()
    expect(await service.saveFile(SAVE_REQUEST)).toBe(true)
    expect(device.savedDocument).toEqual(DOCUMENT)
  })

  it('keeps the source of a saved file', async () => {
    const { device, service } = setUpSave()
    await service.saveFile(SAVE_REQUEST)
    expect(device.disk.read(SAVE_REQUEST.path)).toEqual(DOCUMENT.bytes)
  })

  it('resolves to false when the user cancels saving', async () => {
    expect(await setUpSave('cancelled').service.saveFile(SAVE_REQUEST)).toBe(false)
  })

  it('rejects when saving fails', async () => {
    await expect(setUpSave('failed').service.saveFile(SAVE_REQUEST)).rejects.toMatchObject({
      code: 'pickerError'
    })
  })
})
