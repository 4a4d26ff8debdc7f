import { createFakeFiles } from '../../dev/fakes/fakeFiles'
import { createFiles } from '../../src/services/files'
import { describeContract } from './describeContract'

const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index)

describeContract('files', { createFake: createFakeFiles, createAdapter: createFiles }, setUp => {
  let disk, files, path, otherPath

  beforeEach(() => {
    const { device, service } = setUp()
    disk = device.disk
    files = service
    path = `${files.documentDirectory}/first.bin`
    otherPath = `${files.documentDirectory}/second.bin`
    disk.write(path, ALL_BYTE_VALUES)
  })

  it('gives the size of a file, and null for an absent one', async () => {
    expect([await files.getSize(path), await files.getSize(otherPath)]).toEqual([256, null])
  })

  it('gives the free space as a number', async () => {
    disk.setFreeBytes(5_000_000_000)
    expect(await files.getFreeBytes()).toBe(5_000_000_000)
  })

  it('lists the children of a directory', async () => {
    await files.makeDirectory(`${files.documentDirectory}/parent/child`)

    expect(await files.listDirectory(files.documentDirectory)).toEqual([
      expect.objectContaining({ name: 'parent', isDirectory: true }),
      { name: 'first.bin', isDirectory: false, sizeBytes: 256, modifiedAtMs: expect.any(Number) }
    ])
  })

  it('lists an absent directory as empty', async () => {
    expect(await files.listDirectory(`${files.cacheDirectory}/absent`)).toEqual([])
  })

  it('keeps the contents when it makes a directory that exists', async () => {
    await files.makeDirectory(files.documentDirectory)
    expect(await files.getSize(path)).toBe(256)
  })

  it.each([
    ['the whole file', undefined, undefined],
    ['a range at the start', 0, 10],
    ['a range in the middle', 100, 201],
    ['a range that passes the end', 250, 999],
    ['a range beyond the end', 300, 400],
    ['an empty range', 0, 0]
  ])('reads %s', async (description, start, end) => {
    expect(await files.readBytes(path, start, end)).toEqual(ALL_BYTE_VALUES.slice(start, end))
  })

  it('keeps concurrent ranged reads apart', async () => {
    const results = await Promise.all([files.readBytes(path, 1, 3), files.readBytes(path, 7, 9)])
    expect(results).toEqual([Uint8Array.of(1, 2), Uint8Array.of(7, 8)])
  })

  it('leaves no temporary file after a ranged read', async () => {
    await files.readBytes(path, 1, 3)
    expect(disk.listFilePaths('/app')).toEqual([path])
  })

  it('rejects a ranged read on a full disk, and returns no partial result', async () => {
    disk.setFreeBytes(5)
    await expect(files.readBytes(path, 10, 100)).rejects.toMatchObject({ code: 'storageFull' })
  })

  it.each(['readBytes', 'computeSha256', 'moveFile', 'copyFile'])(
    'rejects %s of an absent file',
    async methodName => {
      const targetPaths = methodName.endsWith('File') ? [`${files.cacheDirectory}/target`] : []
      await expect(files[methodName](otherPath, ...targetPaths)).rejects.toMatchObject({
        code: 'fileNotFound'
      })
    }
  )

  it('creates a file and appends to it', async () => {
    await files.appendBytes(otherPath, ALL_BYTE_VALUES.subarray(0, 100))
    await files.appendBytes(otherPath, ALL_BYTE_VALUES.subarray(100))
    expect(disk.read(otherPath)).toEqual(ALL_BYTE_VALUES)
  })

  it('rejects an append on a full disk', async () => {
    disk.setFreeBytes(5)
    await expect(files.appendBytes(path, ALL_BYTE_VALUES)).rejects.toMatchObject({
      code: 'storageFull'
    })
  })

  it('moves a file', async () => {
    await files.moveFile(path, otherPath)
    expect(disk.listFilePaths('/app')).toEqual([otherPath])
  })

  it('copies a file', async () => {
    await files.copyFile(path, otherPath)
    expect([disk.read(path), disk.read(otherPath)]).toEqual([ALL_BYTE_VALUES, ALL_BYTE_VALUES])
  })

  it('leaves no partial copy on a full disk', async () => {
    disk.setFreeBytes(5)
    await expect(files.copyFile(path, otherPath)).rejects.toMatchObject({ code: 'storageFull' })
    expect(disk.stat(otherPath)).toBeNull()
  })

  it.each(['moveFile', 'copyFile'])('never replaces the target of %s', async methodName => {
    disk.write(otherPath, Uint8Array.of(9))
    await expect(files[methodName](path, otherPath)).rejects.toMatchObject({ code: 'fileExists' })
    expect(disk.read(otherPath)).toEqual(Uint8Array.of(9))
  })

  it('removes a directory with its contents', async () => {
    const directory = `${files.cacheDirectory}/staging`
    await files.makeDirectory(directory)
    await files.copyFile(path, `${directory}/copy.bin`)
    await files.remove(directory)
    expect(await files.listDirectory(files.cacheDirectory)).toEqual([])
  })

  it('accepts the removal of an absent path', async () => {
    await expect(files.remove(otherPath)).resolves.toBeUndefined()
  })

  it.each(['', '/', '/.', '/..'])(
    'refuses to remove the document directory + "%s"',
    async suffix => {
      await expect(files.remove(files.documentDirectory + suffix)).rejects.toThrow(RangeError)
      expect(await files.getSize(path)).toBe(256)
    }
  )

  it('computes the SHA-256 of a file', async () => {
    disk.write(path, new TextEncoder().encode('abc'))
    expect(await files.computeSha256(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
    )
  })

  it('reads a bundled font', async () => {
    const trueTypeSignature = Uint8Array.of(0, 1, 0, 0)
    const bytes = await files.readAsset('fonts/Roboto-Regular.ttf')
    expect(bytes.slice(0, 4)).toEqual(trueTypeSignature)
  })
})
