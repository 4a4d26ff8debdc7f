export function createFakeDocumentPicker(device) {
  return {
    async pickFile() {
      if (!device.pickedDocument) return null
      const { name, bytes } = device.pickedDocument
      const path = `/app/cache/${name}`
      device.disk.write(path, bytes)
      return { name, path }
    }
  }
}
