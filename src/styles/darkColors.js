export const darkColors = {
  background: '#0E1116',
  surface: '#181C25',
  raisedSurface: '#232936',
  outline: '#333B4D',
  text: '#EEF1F7',
  secondaryText: '#A0A9BC',
  primary: '#A9B8FF',
  onPrimary: '#14205C',
  primaryContainer: '#2A3468',
  onPrimaryContainer: '#DCE2FF',
  error: '#FF9C94',
  errorContainer: '#3A1F21',
  scrim: 'rgba(0, 0, 0, 0.65)'
}
