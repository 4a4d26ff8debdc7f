export * from './RootNavigator'
