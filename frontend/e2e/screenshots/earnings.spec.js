const {
  bookAppointment,
  createLongNamedParticipants,
  setServerTime,
} = require('../../dev/testData/appointments');
const { getText, openScreen } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test("a month's earnings", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openScreen(page, 'Earnings');
  await captureScreen(page, 'earnings');
});

test("a new doctor's earnings", async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { fee: 12_555 });
  const page = await openApp(doctor);
  await openScreen(page, 'Earnings');
  await captureScreen(page, 'earnings-empty');
  await setServerTime(api, (await bookAppointment(api, patient, doctor)).start);
  await page.getByRole('radio', { name: 'Year' }).click();
  await getText(page, patient.user.name).scrollIntoViewIfNeeded();
  await captureScreen(page, 'earnings-year');
});
