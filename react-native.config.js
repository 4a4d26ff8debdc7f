module.exports = {
  dependencies: {
    // Only Android needs a foreground service.
    '@notifee/react-native': { platforms: { ios: null } }
  }
}
