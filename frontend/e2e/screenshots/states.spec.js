/** Writes `states-<audience>-<route>.png`: loading, failed, not allowed, and offline with no cache. */
const { AUDIENCES, createScreenData, listScreens } = require('../../dev/screenTable');
const { createTestApi } = require('../../dev/testApi');
const { test } = require('../support/fixtures');
const { checkAccessibility, takeScreenshot, writeSideBySide } = require('../support/screenshots');

const AUDIENCE_TIMEOUT_MS = 900_000;

// The readiness probe still succeeds, so that a failed request does not put the app offline.
const isApiUrl = (url) => url.origin !== process.env.NABZ_PREVIEW_URL && url.pathname !== '/ready';

function failRequests(page, status, code) {
  const headers = { 'access-control-allow-origin': '*' };
  return page.route(isApiUrl, (route) =>
    route.fulfill({ status, headers, json: { status, code } }),
  );
}

const STATE_SETUPS = {
  loading: (page) => page.route(isApiUrl, () => {}),
  failed: (page) => failRequests(page, 500, 'internal'),
  'not allowed': (page) => failRequests(page, 403, 'access_denied'),
  async offline(page) {
    await page.route(isApiUrl, (route) => route.abort());
    await page.context().setOffline(true);
  },
};

function openWithoutCache(page, navigationState) {
  return page.evaluate((state) => {
    Object.keys(localStorage)
      .filter((key) => key.startsWith('encrypted:'))
      .forEach((key) => localStorage.removeItem(key));
    globalThis.nabzPreview.queryClient.resetQueries();
    globalThis.nabzPreview.navigationRef.resetRoot(state);
  }, navigationState);
}

let screenData;

test.beforeAll(async ({ server }) => {
  screenData = await createScreenData(createTestApi(server.url));
});

for (const audience of AUDIENCES) {
  test(`states of every ${audience} screen`, async ({ openApp }) => {
    test.setTimeout(AUDIENCE_TIMEOUT_MS);
    const screens = listScreens(audience, screenData.params).map((screen) => ({
      ...screen,
      images: [],
    }));
    const page = await openApp(screenData.accounts[audience]);
    await page.waitForFunction(() => globalThis.nabzPreview.navigationRef.isReady());

    for (const [stateName, setUpState] of Object.entries(STATE_SETUPS)) {
      await setUpState(page);
      for (const { name, state, images } of screens) {
        await openWithoutCache(page, state);
        const image = await takeScreenshot(page);
        const isUnchanged = images.at(-1)?.data.equals(image.data);
        if (!isUnchanged) await checkAccessibility(page, `${name}, ${stateName}`);
        images.push(image);
      }
    }
    for (const { name, images } of screens) writeSideBySide(`states-${audience}-${name}`, images);
  });
}
