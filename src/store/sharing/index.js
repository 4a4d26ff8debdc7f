export * from './actions/openShareSheet'
export * from './actions/shareEntry'
export * from './shareableAudio'
export * from './shareDirectories'
