import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { checkoutBrowser } from './checkoutBrowser';

test("opens the checkout in a session that the app's scheme ends", async () => {
  await checkoutBrowser.openCheckout('https://api.example.com/checkout/T1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://api.example.com/checkout/T1',
    'nabz://checkout',
    { preferEphemeralSession: true, showInRecents: true },
  );
});

test('dismisses the session only on iOS, where the call exists', () => {
  checkoutBrowser.closeCheckout();

  expect(dismissAuthSession).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
