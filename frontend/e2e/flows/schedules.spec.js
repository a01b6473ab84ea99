const { bookAppointment, getDateAhead } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const { getButton, getText, openTab, pickDateTime } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('a doctor sets overnight hours and copies them to another day', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api, { hours: [] }));
  await openTab(page, 'Schedule');

  await page.getByRole('button', { name: 'Friday' }).click();
  await pickDateTime(page, 'From', '23:00');
  await pickDateTime(page, 'Until', '01:00');
  await expect(getText(page, 'Fits 4 visits')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Saturday' })).toContainText(
    '11:00 pm to 1:00 am · 30 min',
  );
});

async function submitOverlappingHours(page) {
  await getButton(page, 'Set your hours').click();
  await getButton(page, 'Add hours').click();
  await pickDateTime(page, 'From', '12:00');
  await getButton(page, 'Save').click();
}

test('overlapping hours are named', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api, { hours: [] }));

  await submitOverlappingHours(page);

  await expect(getText(page, 'Your hours overlap on Monday at 12:00 pm.')).toBeVisible();
});

test('hours save once the overlapping period is removed', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api, { hours: [] }));
  await submitOverlappingHours(page);

  await getButton(page, 'Remove 9:00 am to 1:00 pm').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Hours saved')).toBeVisible();
});

test('saving a second day keeps the first while the refetch is pending', async ({
  api,
  openApp,
}) => {
  const doctor = await createDoctor(api, { hours: [], modes: ['virtual'] });
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await page.getByRole('button', { name: 'Monday' }).click();
  await page.route('**/me/weekly-hours', (route) => {
    if (route.request().method() !== 'GET') route.continue();
  });

  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Tuesday' }).click();
  await getButton(page, 'Add hours').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await doctor.get('/me/weekly-hours')).items)
    .toMatchObject([{ weekday: 1 }, { weekday: 2 }]);
});

test('blocking a booked date cancels its visit', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const patient = await api.createPatient();
  const { id } = await bookAppointment(api, patient, doctor, {
    start: `${getDateAhead(3)}T10:00:00+05:00`,
  });
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Blocked dates' }).click();

  await getButton(page, 'Block dates').click();
  await pickDateTime(page, 'First day', getDateAhead(3));
  await getButton(page, 'Cancel and refund 1 visit').click();

  await expect(getText(page, 'Dates blocked')).toBeVisible();
  expect(await patient.get(`/appointments/${id}`)).toMatchObject({
    status: 'cancelled',
    cancellationReason: 'date_blocked',
  });
});

test('an unblocked date leaves the list', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  await doctor.post('/me/blocked-dates', { fromDate: getDateAhead(3), toDate: getDateAhead(3) });
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await page.getByRole('radio', { name: 'Blocked dates' }).click();

  await page.getByRole('button', { name: 'Unblock' }).click();

  await expect(getText(page, 'No blocked dates')).toBeVisible();
});
