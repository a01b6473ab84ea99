const { getButton } = require('./actions');

/** Presses a button that starts a payment, and returns the wallet's page. */
async function openWallet(page, buttonName = 'Continue to pay') {
  const [wallet] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, buttonName).click(),
  ]);
  return wallet;
}

async function payInWallet(page, buttonName) {
  const wallet = await openWallet(page, buttonName);
  // The app can close the page before the form's navigation ends.
  await getButton(wallet, 'Approve payment').click({ noWaitAfter: true });
  return wallet;
}

module.exports = { openWallet, payInWallet };
