export function createFakeDatePicker(device) {
  return { openDialog: async () => device.dateDialogResults.shift() ?? null }
}
