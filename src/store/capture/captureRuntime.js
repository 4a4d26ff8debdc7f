export const createCaptureRuntime = () => ({})
