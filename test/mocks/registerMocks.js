// Replaces each native library with its mock for the current platform.
import './registerBackupMocks'

jest.mock('@notifee/react-native', () => require('./notifeeMock'))
jest.mock('@op-engineering/op-sqlite', () => require('./opSqliteMock'))
jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorageMock'))
jest.mock('@react-native-community/datetimepicker', () => require('./dateTimePickerMock'))
jest.mock('react-native-audio-record', () => require('./audioRecordMock'))
jest.mock('react-native-blob-util', () => require('./blobUtilMock'))
jest.mock('react-native-localize', () => require('./localizeMock'))
jest.mock('react-native-nitro-sound', () => require('./nitroSoundMock'))
jest.mock('react-native-permissions', () => require('./permissionsMock'))
jest.mock('react-native-share', () => require('./shareMock'))
