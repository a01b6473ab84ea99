import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

// The server's return page redirects here, which closes the browser.
const RETURN_URL = 'nabz://checkout';

/** Resolves when the browser has closed. Only the server knows the payment's outcome. */
async function openCheckout(url) {
  await openAuthSessionAsync(url, RETURN_URL, {
    // Otherwise iOS first asks for permission to "sign in".
    preferEphemeralSession: true,
    // Otherwise Android closes the tab when the payer switches to the wallet app to approve.
    showInRecents: true,
  });
}

/** Android has no way to close a custom tab. */
function closeCheckout() {
  if (Platform.OS === 'ios') dismissAuthSession();
}

export const checkoutBrowser = { closeCheckout, openCheckout };
