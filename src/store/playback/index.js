export * from './actions/startPlayback'
