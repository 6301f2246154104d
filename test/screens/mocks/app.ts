jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// The server is the stored fixture. The browser tests cover the real one.
jest.mock('@/lib/surroundings', () => ({
  surroundings: { firebaseOptions: { apiKey: 'key', projectId: 'demo-fixture' }, contactEmail: 'help@example.com' },
}));
jest.mock('@/lib/common/firebase/firebase', () => ({
  firebase: () => ({}),
  fetchDoc: jest.fn(),
  missingSettings: jest.fn(() => []),
}));
jest.mock('@/lib/user/auth', () => ({
  watchIdentity: () => () => {},
  fetchProfile: jest.fn(),
  confirmPassword: jest.fn(),
  signOutUser: jest.fn(),
  fetchClockOffsetMs: async () => 0,
}));
jest.mock('@/lib/ledger/remoteStore', () => ({ openRemoteStore: jest.fn(), fetchRevTotal: jest.fn() }));
jest.mock('@/lib/common/firebase/pages', () => ({ fetchPage: jest.fn() }));
jest.mock('@/lib/common/live', () => ({ watchDoc: jest.fn(), watchList: jest.fn() }));
jest.mock('@/lib/common/firebase/calls', () => ({ callServer: jest.fn() }));
jest.mock('@/lib/community/quota', () => ({ writeWithinQuota: jest.fn() }));
jest.mock('firebase/firestore/lite', () => ({ serverTimestamp: Date.now }));
