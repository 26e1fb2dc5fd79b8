// Import this file before `src/native`, so that the mocks are registered first.

function mockLibrary<Exports extends object>(name: string, moduleExports: Exports): Exports {
  jest.doMock(name, () => moduleExports);
  return moduleExports;
}

export const reactNative = mockLibrary('react-native', {
  Platform: {OS: 'android'},
  StyleSheet: {create: (styles: object) => styles},
  BackHandler: {addEventListener: jest.fn()},
  PermissionsAndroid: {
    PERMISSIONS: {ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse'},
    RESULTS: {GRANTED: 'granted'},
    check: jest.fn(),
    requestMultiple: jest.fn(),
  },
});

export const fs = mockLibrary('react-native-fs', {
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  MainBundlePath: '/bundle',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  copyFileAssets: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  readDirAssets: jest.fn(),
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
});

export const picker = mockLibrary('@react-native-documents/picker', {
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
});

export const keychain = mockLibrary('react-native-keychain', {
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
});

export const geolocation = mockLibrary('react-native-geolocation-service', {
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
});

export const netInfo = mockLibrary('@react-native-community/netinfo', {
  addEventListener: jest.fn(),
  configure: jest.fn(),
});

export const nativeClipboard = mockLibrary('@react-native-clipboard/clipboard', {
  getString: jest.fn(),
  setString: jest.fn(),
});

export const sqlite = mockLibrary('react-native-nitro-sqlite', {open: jest.fn()});
export const htmlToPdf = mockLibrary('react-native-html-to-pdf', {generatePDF: jest.fn()});
export const share = mockLibrary('react-native-share', {open: jest.fn()});

export const asyncStorage = {getItem: jest.fn(), setItem: jest.fn()};
mockLibrary('@react-native-async-storage/async-storage', {createAsyncStorage: () => asyncStorage});

// A string is a host component, whose props the test renderer exposes.
mockLibrary('react-native-webview', {WebView: 'WebView'});
mockLibrary('react-native-maps', {__esModule: true, default: 'MapView', PROVIDER_GOOGLE: 'google'});

beforeEach(() => {
  jest.resetAllMocks();
  reactNative.Platform.OS = 'android';
});
