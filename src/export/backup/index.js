export * from './archiveLayout'
export * from './limits'
export * from './manifest'
export * from './mergePlan'
