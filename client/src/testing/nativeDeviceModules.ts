// Import this file before any module that imports the Expo packages of these native modules.
import { registerNativeModule } from './registerNativeModule';

export const secureStoreModule = registerNativeModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(),
  setValueWithKeyAsync: jest.fn(),
  deleteValueWithKeyAsync: jest.fn(),
});

export const documentPickerModule = registerNativeModule('ExpoDocumentPicker', {
  getDocumentAsync: jest.fn(),
});

export const imagePickerModule = registerNativeModule('ExponentImagePicker', {
  launchImageLibraryAsync: jest.fn(),
});

export const imageManipulatorModule = registerNativeModule('ExpoImageManipulator', { manipulate: jest.fn() });

export const sharingModule = registerNativeModule('ExpoSharing', { shareAsync: jest.fn() });

export const localizationModule = registerNativeModule('ExpoLocalization', {
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
});

export const sqliteModule = registerNativeModule('ExpoSQLite', {
  defaultDatabaseDirectory: '/documents/SQLite',
  NativeDatabase: jest.fn(),
  NativeStatement: jest.fn(),
  ensureDatabasePathExistsAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
});
