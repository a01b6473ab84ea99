export const checkoutBrowser = {};
