/** Renders the whole app, with the phone's adapters, against the real server. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { createDeviceAdapters } from '@/device';
import { installAdapters } from '@/services/adapters';
import { navigationRef } from '@/services/navigationRef';
import { endSession, startSession } from '@/services/session';
import { dismissToast } from '@/services/toasts';

import { createTestApi } from '../dev/testApi';

// Replies from the real server arrive between the steps of a test, outside act().
const ACT_WARNING = /not wrapped in act|not configured to support act/;

export const api = createTestApi(process.env.NABZ_TEST_API_URL);

const adapters = {
  ...createDeviceAdapters(),
  apiUrl: api.url,
  supportEmail: 'support@example.com',
};
let consoleError;

beforeEach(() => {
  installAdapters(adapters);
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  cleanup();
  dismissToast();
  await endSession();
  await AsyncStorage.clear();
  const loggedErrors = consoleError.mock.calls.filter(([message]) => !ACT_WARNING.test(message));
  consoleError.mockRestore();
  expect(loggedErrors).toEqual([]);
});

/** Launches the app, signed in as `account` when one is given. A logged error fails the test. */
export async function renderApp(account) {
  if (account) await startSession(account);
  render(<App adapters={adapters} />);
}

export async function openScreen(routeName, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(routeName, params));
}
