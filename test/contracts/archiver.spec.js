import { strFromU8, strToU8, unzipSync } from 'fflate'

import { createFakeArchiver } from '../../dev/fakes/fakeArchiver'
import { createZipBytes } from '../../dev/fakes/zipBytes'
import { createArchiver } from '../../src/services/archiver'
import { corruptZipEntry } from '../backup/archiveEdits'
import { describeContract } from './describeContract'

const ARCHIVE_PATH = '/app/cache/archive.zip'
const OUTPUT_DIRECTORY = '/app/cache/output'

const createNames = count => Array.from({ length: count }, (_, index) => `file${index}.txt`)
const createArchive = names => createZipBytes(names.map(name => [name, strToU8(`text of ${name}`)]))

const factories = { createFake: createFakeArchiver, createAdapter: createArchiver }

describeContract('archiver', factories, setUp => {
  function setUpZip(fileCount) {
    const { device, service } = setUp()
    const sourcePaths = createNames(fileCount).map(name => `/app/documents/${name}`)
    sourcePaths.forEach(path => device.disk.write(path, strToU8(path)))
    const zipFiles = options => service.zip({ sourcePaths, targetPath: ARCHIVE_PATH, ...options })
    return { disk: device.disk, zip: zipFiles }
  }

  function setUpArchive(bytes) {
    const { device, service } = setUp()
    device.disk.write(ARCHIVE_PATH, bytes)
    const extractEntries = options =>
      service.extract({ archivePath: ARCHIVE_PATH, targetDirectory: OUTPUT_DIRECTORY, ...options })
    return { disk: device.disk, service, extract: extractEntries }
  }

  describe('zip', () => {
    it('stores each file under its base name', async () => {
      const { disk, zip } = setUpZip(2)
      await zip()
      expect(unzipSync(disk.read(ARCHIVE_PATH))).toEqual({
        'file0.txt': strToU8('/app/documents/file0.txt'),
        'file1.txt': strToU8('/app/documents/file1.txt')
      })
    })

    it('replaces an existing archive', async () => {
      const { disk, zip } = setUpZip(1)
      disk.write(ARCHIVE_PATH, createArchive(['earlier.txt']))
      await zip()
      expect(Object.keys(unzipSync(disk.read(ARCHIVE_PATH)))).toEqual(['file0.txt'])
    })

    it('reports the fraction of the files that are done', async () => {
      const progressValues = new Set()
      await setUpZip(4).zip({ onProgress: progress => progressValues.add(progress) })
      expect([...progressValues]).toEqual([0.25, 0.5, 0.75, 1])
    })

    it('leaves no file when cancelled part-way', async () => {
      const { disk, zip } = setUpZip(4)
      const controller = new AbortController()
      await expect(
        zip({ signal: controller.signal, onProgress: () => controller.abort() })
      ).rejects.toMatchObject({ code: 'cancelled' })
      expect(disk.stat(ARCHIVE_PATH)).toBeNull()
    })

    it('leaves no file when the disk fills', async () => {
      const { disk, zip } = setUpZip(4)
      disk.setFreeBytes(50)
      await expect(zip()).rejects.toMatchObject({ code: 'storageFull' })
      expect(disk.stat(ARCHIVE_PATH)).toBeNull()
    })

    it('leaves no file when a source is absent', async () => {
      const { disk, zip } = setUpZip(2)
      disk.remove('/app/documents/file1.txt')
      await expect(zip()).rejects.toMatchObject({ code: 'archiveError' })
      expect(disk.stat(ARCHIVE_PATH)).toBeNull()
    })
  })

  describe('listEntries', () => {
    it('lists files with their unpacked sizes, and no directories', async () => {
      const { service } = setUpArchive(createZipBytes([['outer', { 'a.txt': strToU8('abc') }]]))
      expect(await service.listEntries(ARCHIVE_PATH)).toEqual([
        { path: 'outer/a.txt', sizeBytes: 3, isEncrypted: false }
      ])
    })

    it('rejects a truncated archive', async () => {
      const { service } = setUpArchive(createArchive(['a.txt']).slice(0, 40))
      await expect(service.listEntries(ARCHIVE_PATH)).rejects.toMatchObject({
        code: 'archiveError'
      })
    })
  })

  describe('extract', () => {
    it.each(['a.txt', 'outer/a.txt', 'outer\\a.txt'])('gives the output path of %s', async name => {
      const { disk, extract } = setUpArchive(createArchive([name, 'b.txt']))
      const outputPaths = await extract({ entryPaths: [name] })
      expect(strFromU8(disk.read(outputPaths.get(name)))).toBe(`text of ${name}`)
    })

    it('extracts nothing for an empty selection', async () => {
      const { disk, extract } = setUpArchive(createArchive(['a.txt']))
      await extract({ entryPaths: [] })
      expect(disk.listFilePaths(OUTPUT_DIRECTORY)).toEqual([])
    })

    it.each([3, 600])('skips only the damaged entry among %i', async entryCount => {
      const names = createNames(entryCount)
      const { extract } = setUpArchive(corruptZipEntry(createArchive(names), names[1]))
      const outputPaths = await extract({ entryPaths: names })
      expect([...outputPaths.keys()]).toEqual(names.filter(name => name !== names[1]))
    })

    it('rejects when cancelled part-way', async () => {
      const entryPaths = createNames(3)
      const { extract } = setUpArchive(createArchive(entryPaths))
      const controller = new AbortController()
      await expect(
        extract({ entryPaths, signal: controller.signal, onProgress: () => controller.abort() })
      ).rejects.toMatchObject({ code: 'cancelled' })
    })

    it('does not mistake a full disk for damage', async () => {
      const { disk, extract } = setUpArchive(createArchive(['a.txt']))
      disk.setFreeBytes(2)
      await expect(extract({ entryPaths: ['a.txt'] })).rejects.toMatchObject({
        code: 'storageFull'
      })
    })
  })
})
