const CLOSE_POLL_INTERVAL_MS = 250;

let checkoutWindow = null;

async function openCheckout(url) {
  const openedWindow = window.open(url, '_blank', 'popup,width=390,height=760');
  checkoutWindow = openedWindow;
  // A window of another origin sends no close event.
  while (openedWindow && !openedWindow.closed) {
    await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
  }
}

function closeCheckout() {
  checkoutWindow?.close();
}

export const checkoutBrowser = { closeCheckout, openCheckout };
