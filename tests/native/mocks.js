// Stand-ins for the native libraries, shaped after their own source. No phone is involved.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  FocusedInputEvents: { addListener: jest.fn(() => ({ remove() {} })) },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  NotificationFeedbackType: {},
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.' }],
  getCalendars: jest.fn(),
}));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('expo-store-review', () => ({
  isAvailableAsync: async () => true,
  requestReview: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-file-system', () => {
  const disk = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get size() {
      return disk.get(this.uri).length;
    }
    get exists() {
      return disk.has(this.uri);
    }
    async text() {
      return disk.get(this.uri);
    }
    async move(target, options) {
      target.create(options);
      disk.set(target.uri, disk.get(this.uri));
      disk.delete(this.uri);
    }
    create({ overwrite } = {}) {
      if (disk.has(this.uri) && !overwrite) throw new Error('The file exists');
      disk.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      disk.set(this.uri, bytes);
    }
    async bytes() {
      return disk.get(this.uri);
    }
  }
  return { disk, File, Paths: { cache: 'file:///cache', document: 'file:///files' } };
});
