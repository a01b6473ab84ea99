const { startVirtualAppointment } = require('../../dev/testData/calls');
const { createVerifiedProfessional } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, selectOption } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('a patient finds a doctor by name and opens booking from the next slot', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'DoctorSearch');

  await fillField(page, 'Name or specialty', 'dr. mahwish');
  await expect(getText(page, '1 doctor')).toBeVisible();
  await page.getByRole('button', { name: /[ap]m, book Dr. Mehwish Anwar/ }).click();

  await expect(getButton(page, 'Continue to pay')).toBeEnabled();
});

async function openFilteredSearch({ api, openApp }) {
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'DoctorSearch');
  await getButton(page, 'Filters').click();
  await selectOption(page, 'City', 'Karachi');
  await page.getByRole('radio', { name: 'Up to Rs 1,500' }).click();
  await getButton(page, 'Show doctors').click();
  return page;
}

test('the city and fee filters narrow the search', async ({ api, openApp }) => {
  const page = await openFilteredSearch({ api, openApp });

  await expect(getText(page, '2 doctors in Karachi')).toBeVisible();
});

test('sorts the search by the lowest fee', async ({ api, openApp }) => {
  const page = await openFilteredSearch({ api, openApp });

  await getButton(page, 'Sort by, Top rated').click();
  await page.getByRole('radio', { name: 'Lowest fee' }).click();
  await getText(page, '2 doctors in Karachi').waitFor();

  const lowerFeeBox = await getText(page, 'Dr. Lubna Hashmi').boundingBox();
  const higherFeeBox = await getText(page, 'Dr. Nadia Baloch').boundingBox();
  expect(lowerFeeBox.y).toBeLessThan(higherFeeBox.y);
});

test('a verified doctor completes their profile and becomes searchable', async ({
  api,
  openApp,
}) => {
  const doctor = await createVerifiedProfessional(api, 'doctor', { name: 'Zubair Tanoli' });
  const page = await openApp(doctor);

  await getButton(page, 'Complete your profile').click();
  await fillField(page, 'Visit fee (Rs)', '1,500');
  await selectOption(page, 'City', 'Quetta');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await fillField(page, 'Years of experience', '۹');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Profile saved')).toBeVisible();
  expect((await doctor.get('/doctors?query=tanoli')).items).toMatchObject([
    { fee: 1500, experienceYears: 9 },
  ]);
});

test("a rating of a completed visit shows on the doctor's profile", async ({ api, openApp }) => {
  const { patient, doctor, appointmentId } = await startVirtualAppointment(api);
  await doctor.post(`/appointments/${appointmentId}/complete`);
  const page = await openApp(patient);
  await openScreen(page, 'AppointmentDetail', { appointmentId });

  await page.getByRole('radio', { name: '4 stars' }).click();
  await getButton(page, 'Send rating').click();
  await expect(getText(page, 'Your rating')).toBeVisible();
  await openScreen(page, 'DoctorProfile', { doctorId: doctor.user.id });

  await expect(page.getByRole('img', { name: '4 stars, 1 rating' })).toBeVisible();
});
