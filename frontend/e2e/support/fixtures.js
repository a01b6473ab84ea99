const { test: base, expect } = require('@playwright/test');

const { findContractViolation } = require('./contract');
const { createTestApi } = require('../../dev/testApi');
const { startTestServer } = require('../../dev/testServer');

// Chromium logs every failed request, including those that a test causes on purpose.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

function buildStorageState(apiUrl, account) {
  const entries = { 'preview:apiUrl': apiUrl };
  if (account) {
    entries['secure:session'] = JSON.stringify({ token: account.token, user: account.user });
    entries['secure:dataOwnerId'] = account.user.id;
  }
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: process.env.NABZ_PREVIEW_URL, localStorage }] };
}

function collectDefects(page, apiUrl, defects) {
  page.on('pageerror', (error) => defects.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text()))
      defects.push(message.text());
  });
  page.on('request', (request) => {
    if (request.resourceType() !== 'xhr' || !request.url().startsWith(apiUrl)) return;
    const violation = findContractViolation(request);
    if (violation) defects.push(violation);
  });
}

const test = base.extend({
  /** Each worker has its own server and database. */
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  api: async ({ server }, use) => {
    const api = createTestApi(server.url);
    await use(api);
    await api.put('/dev/clock', { offsetSeconds: 0 });
    await api.put('/dev/mailer', { isFailing: false });
  },

  /**
   * `openApp(account?, contextOptions?)` opens the app on a new phone and returns its page. The
   * test fails on an uncaught error, a missing translation or a request outside the contract.
   */
  openApp: async ({ browser, api }, use) => {
    const contexts = [];
    const defects = [];
    await use(async (account, contextOptions) => {
      const context = await browser.newContext({
        storageState: buildStorageState(api.url, account),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      collectDefects(page, api.url, defects);
      await page.goto(process.env.NABZ_PREVIEW_URL);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect([...new Set(defects)]).toEqual([]);
  },
});

module.exports = { expect, test };
