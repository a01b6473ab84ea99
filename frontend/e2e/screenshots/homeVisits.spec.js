const { requestHomeVisit } = require('../../dev/testData/appointments');
const { createDoctor } = require('../../dev/testData/professionals');
const { getButton, openScreen } = require('../support/actions');
const { payInWallet } = require('../support/checkout');
const { test } = require('../support/fixtures');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

test('plans and the home request', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'Plans', { doctorId: doctor.user.id });
  await captureScreen(page, 'plans');
  await payInWallet(page);
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'checkout-plan-paid');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'plans-subscribed');
  await getButton(page, 'Request a home visit').click();
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'home-visit-request-errors');
});

test('answering a home request', async ({ api, openApp }) => {
  const doctor = await createDoctor(api);
  const patient = await api.createPatient();
  const { id } = await requestHomeVisit(api, patient, doctor);
  const doctorPage = await openApp(doctor);
  await openScreen(doctorPage, 'AppointmentDetail', { appointmentId: id });
  await captureScreen(doctorPage, 'home-visit-unanswered');
  await getButton(doctorPage, 'Choose a time').click();
  await doctorPage.getByRole('radio', { name: '5:30 pm' }).click();
  await captureScreen(doctorPage, 'home-visit-accept');
  await getButton(doctorPage, 'Accept request').click();

  const page = await openApp(patient);
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });
  await getButton(page, 'Pay Rs 4,000').waitFor();
  await captureScreen(page, 'home-visit-payment-due');
});

test("an admin's plans and subscriptions", async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminPlans');
  await captureScreen(page, 'admin-plans');
  await page.getByRole('button', { name: 'Premium Monthly' }).click();
  await captureScreen(page, 'admin-plan-editor');
  await openScreen(page, 'AdminSubscriptions');
  await captureScreen(page, 'admin-subscriptions');
  await page.getByRole('button', { name: 'Sana Tariq' }).click();
  await captureScreen(page, 'admin-subscription-sheet');
  await getButton(page, 'Close').click();
  await captureQueryStates(page, 'admin-subscriptions');
});
