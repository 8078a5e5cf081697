import { waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { crashReporter } from './crashReporter';

const mockLoadModule = jest.fn();
const mockRecordError = jest.fn();
const mockInstallHandler = () => ErrorUtils.setGlobalHandler(jest.fn());
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoadModule();
  return {
    getCrashlytics: mockInstallHandler,
    recordError: mockRecordError,
  };
});

async function reportWithFirebase(): Promise<void> {
  mockRecordError.mockClear();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  crashReporter.reportError('pack_update_failed');
  await waitFor(() => expect(mockRecordError).toHaveBeenCalled());
}

test('a build without Firebase never loads the library', async () => {
  mockLoadModule.mockClear();
  crashReporter.reportError('pack_update_failed');
  await new Promise(setImmediate);
  expect(mockLoadModule).not.toHaveBeenCalled();
});

test('a report has its code as its message', async () => {
  await reportWithFirebase();
  expect(mockRecordError.mock.lastCall[1].message).toBe('pack_update_failed');
});

test("the library's handler for uncaught errors is removed", async () => {
  const handleError = jest.fn();
  ErrorUtils.setGlobalHandler(handleError);
  await reportWithFirebase();
  expect(ErrorUtils.getGlobalHandler()).toBe(handleError);
});
