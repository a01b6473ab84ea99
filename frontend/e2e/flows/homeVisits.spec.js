const {
  buyPlan,
  createParticipants,
  requestHomeVisit,
  setServerTime,
} = require('../../dev/testData/appointments');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { payInWallet } = require('../support/checkout');
const { expect, test } = require('../support/fixtures');

async function sendRequestForTomorrow(page) {
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '4 pm to 7 pm' }).click();
  await getButton(page, 'Send request').click();
}

test('acceptance check 7: Doctor at Home opens Plans without a plan', async ({ api, openApp }) => {
  const page = await openApp(await api.createPatient());

  await getButton(page, 'Doctor at Home').click();

  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await expect(getText(page, "Each visit also costs the doctor's home visit fee")).toBeVisible();
});

test("buying a plan leads on to the chosen doctor's request form", async ({ api, openApp }) => {
  const { patient, doctor } = await createParticipants(api);
  const page = await openApp(patient);
  await openScreen(page, 'DoctorProfile', { doctorId: doctor.user.id });
  await page.getByRole('button', { name: 'At home' }).click();
  await payInWallet(page);

  await getButton(page, 'Request a home visit').click();

  await expect(getButton(page, 'Send request')).toBeVisible();
  await expect(getText(page, 'Dr. Sara Khan')).toBeVisible();
});

test('a subscriber sends a request', async ({ api, openApp }) => {
  const { patient, doctor } = await createParticipants(api);
  await buyPlan(api, patient);
  const page = await openApp(patient);
  await openScreen(page, 'HomeVisitRequest', { doctorId: doctor.user.id });

  await fillField(page, 'Address', 'House 42, Model Town');
  await fillField(page, 'Reason for the visit', 'Swollen ankles');
  await sendRequestForTomorrow(page);

  await expect(getText(page, 'Requested')).toBeVisible();
});

test('an expired request goes to another doctor without retyping', async ({ api, openApp }) => {
  const { patient, doctor } = await createParticipants(api);
  const { id, requestExpiresAt } = await requestHomeVisit(api, patient, doctor);
  await setServerTime(api, requestExpiresAt);
  const page = await openApp(patient);
  await getText(page, 'No upcoming visits').waitFor();
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });

  await getButton(page, 'Find another doctor').click();
  await fillField(page, 'Name or specialty', 'Shazia Rehman');
  await getText(page, '1 doctor').waitFor();
  await getButton(page, 'Request a visit from Dr. Shazia Rehman').click();
  await sendRequestForTomorrow(page);

  await getText(page, 'Requested').waitFor();
  expect((await patient.get('/appointments?scope=upcoming')).items).toMatchObject([
    {
      doctor: { name: 'Shazia Rehman' },
      address: 'House 42, Model Town',
      reason: 'Swollen ankles for three days, cannot travel.',
    },
  ]);
});

test('paying for an accepted request confirms it at the time that the doctor chose', async ({
  api,
  openApp,
}) => {
  const { patient, doctor } = await createParticipants(api);
  await requestHomeVisit(api, patient, doctor);
  const page = await openApp(patient);
  const doctorPage = await openApp(doctor);

  await getButton(doctorPage, 'Choose a time').click();
  await doctorPage.getByRole('radio', { name: '5:30 pm' }).click();
  await getButton(doctorPage, 'Accept request').click();
  await payInWallet(page, 'Pay Rs 4,000');

  await expect(getText(page, 'Your visit is confirmed')).toBeVisible();
  await expect(getText(page, 'Tomorrow, 5:30 pm')).toBeVisible();
});
