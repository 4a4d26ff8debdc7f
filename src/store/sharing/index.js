export * from './actions/openShareSheet'
export * from './shareableAudio'
export * from './shareDirectories'
