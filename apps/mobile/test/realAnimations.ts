// Import this first to run animations frame by frame under Jest's fake timers. expo-router's test
// renderer otherwise installs the libraries' mocks, in which an animation ends at once.
import { cleanup } from '@testing-library/react-native';

jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-worklets', () => jest.requireMock('react-native-worklets/src/mock'));
jest.mock('react-native-worklets/src/mock', () => ({
  ...jest.requireActual('react-native-worklets'),
  // Gesture Handler asks for the native UI runtime, which Jest does not have.
  getUIRuntimeHolder: () => ({}),
}));

// The next test discards pending timers, and Worklets never schedules a lost flush again.
afterEach(async () => {
  await cleanup();
  await jest.advanceTimersByTimeAsync(100);
});
