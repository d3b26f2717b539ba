import { waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { createCrashReporting } from './crashReporting';

const mockRecordError = jest.fn();
const mockLoadFirebase = jest.fn(() => ({
  getCrashlytics: () => 'crashlytics',
  recordError: mockRecordError,
}));
jest.mock('@react-native-firebase/crashlytics', () => mockLoadFirebase());

it('does not import Firebase in a build that does not link it', async () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(null);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('disk is full');

  createCrashReporting().reportError(error, 'Database write');

  await waitFor(() => expect(logError).toHaveBeenCalledWith('Database write failed:', error));
  expect(mockLoadFirebase).not.toHaveBeenCalled();
});

it('records an error in a build that links Firebase', async () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  const error = new Error('disk is full');

  createCrashReporting().reportError(error, 'Database write');

  await waitFor(() =>
    expect(mockRecordError).toHaveBeenCalledWith('crashlytics', error, 'Database write'),
  );
});
