export const lightColors = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  raisedSurface: '#ECEBE5',
  outline: '#D9D8D1',
  text: '#191C24',
  secondaryText: '#596073',
  primary: '#3446B8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2E6FF',
  onPrimaryContainer: '#3446B8',
  error: '#B3261E',
  errorContainer: '#FBE7E4',
  scrim: 'rgba(14, 17, 22, 0.5)'
}
