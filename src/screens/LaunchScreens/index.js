export * from './CrashScreen'
export * from './LaunchScreen'
