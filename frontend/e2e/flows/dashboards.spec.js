const { bookAppointment, createParticipants } = require('../../dev/testData/appointments');
const { createOrder } = require('../../dev/testData/orders');
const { getText } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

/** Restarts the app, records the URL of each read, and holds every reply until it is released. */
async function restartWithHeldReplies(page, api) {
  const urls = new Set();
  let releaseReplies;
  const release = new Promise((resolve) => (releaseReplies = resolve));
  await page.route(`${api.url}/**`, async (route) => {
    if (route.request().method() === 'GET') urls.add(route.request().url());
    await release;
    await route.continue();
  });
  await page.reload();
  await page.getByRole('tablist').waitFor();
  return { urls, releaseReplies };
}

function waitForQueries(page) {
  return page.waitForFunction(() => globalThis.nabzPreview.queryClient.isFetching() === 0);
}

function waitForStoredQuery(page, keyFragment) {
  return page.waitForFunction(
    (fragment) => Object.keys(localStorage).some((key) => key.includes(fragment)),
    keyFragment,
  );
}

for (const role of ['patient', 'doctor', 'pharmacist', 'admin']) {
  test(`the ${role}'s dashboard sends every request before the first reply`, async ({
    api,
    openApp,
  }) => {
    const page = await openApp(await api.signInAs(role));
    await page.addInitScript(() =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith('encrypted:'))
        .forEach((key) => localStorage.removeItem(key)),
    );
    const answeredLaunch = await restartWithHeldReplies(page, api);
    answeredLaunch.releaseReplies();
    await waitForQueries(page);
    const expectedUrls = [...answeredLaunch.urls];
    expect(expectedUrls).not.toEqual([]);

    const { urls } = await restartWithHeldReplies(page, api);

    await expect.poll(() => [...urls]).toEqual(expect.arrayContaining(expectedUrls));
  });
}

for (const [role, expectedName] of [
  ['patient', 'Dr. Sara Khan'],
  ['doctor', 'Amna Riaz'],
]) {
  test(`the ${role}'s dashboard shows the stored next visit before any reply`, async ({
    api,
    openApp,
  }) => {
    const participants = await createParticipants(api);
    await bookAppointment(api, participants.patient, participants.doctor);
    const page = await openApp(participants[role]);
    await waitForStoredQuery(page, '"/appointments",{"limit":1,');

    await restartWithHeldReplies(page, api);

    await expect(getText(page, expectedName).first()).toBeVisible();
  });
}

test("the pharmacist's dashboard shows the stored orders before any reply", async ({
  api,
  openApp,
}) => {
  const { pharmacist, patient } = await createOrder(api);
  const page = await openApp(pharmacist);
  await waitForStoredQuery(page, '"/orders"');

  await restartWithHeldReplies(page, api);

  await expect(getText(page, patient.user.name)).toBeVisible();
});

test("the admin's dashboard shows the stored metrics before any reply", async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.signInAs('admin'));
  await waitForStoredQuery(page, '"/platform-metrics"');

  await restartWithHeldReplies(page, api);

  await expect(getText(page, 'Payments').first()).toBeVisible();
});
