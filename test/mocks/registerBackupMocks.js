jest.mock('react-native-zip-archive', () => require('./zipArchiveMock'))
jest.mock('@react-native-documents/picker', () => require('./documentPickerMock'))
