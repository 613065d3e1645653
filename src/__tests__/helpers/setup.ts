jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => jest.requireActual('./phoneFiles'));

// Each test starts as a fresh install.
beforeEach(async () => {
  jest.requireActual('./phoneFiles').disk.reset();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
});
