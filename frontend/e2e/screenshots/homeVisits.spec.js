const {
  buyPlan,
  createLongNamedParticipants,
  requestHomeVisit,
} = require('../../dev/testData/appointments');
const { fillField, getButton, getText, openScreen } = require('../support/actions');
const { payInWallet } = require('../support/checkout');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

/** Tests share the seeded plans, so an empty reply stands in for having none. */
function hidePlans(page) {
  return page.route('**/plans?*', (route) =>
    route.fulfill({ json: { items: [] }, headers: { 'access-control-allow-origin': '*' } }),
  );
}

test('plans and the home request', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api);
  const page = await openApp(patient);
  await openScreen(page, 'Plans', { homeVisit: { doctorId: doctor.user.id } });
  await captureScreen(page, 'plans');
  await payInWallet(page);
  await getButton(page, 'Request a home visit').waitFor();
  await captureScreen(page, 'checkout-plan-paid');
  await getButton(page, 'Request a home visit').click();
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'home-visit-request-errors');
  await fillField(page, 'Address', 'House 142-B, Street 17, Block C, Model Town Extension, Lahore');
  await fillField(page, 'Reason for the visit', 'Swollen ankles for three days, cannot travel.');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('radio', { name: '4 pm to 7 pm' }).click();
  await captureScreen(page, 'home-visit-request');
  await getButton(page, 'Send request').click();
  await getText(page, 'Requested').waitFor();
  await captureScreen(page, 'home-visit-requested');
});

test("a subscriber's plans", async ({ api, openApp }) => {
  const patient = await api.createPatient();
  await buyPlan(api, patient);
  const page = await openApp(patient);
  await openScreen(page, 'Plans');
  await captureScreen(page, 'plans-subscribed');
  await getButton(page, 'Cancel plan').click();
  await captureScreen(page, 'plans-cancel');
});

test('no plans', async ({ api, openApp }) => {
  const patientPage = await openApp(await api.createPatient());
  await hidePlans(patientPage);
  await openScreen(patientPage, 'Plans');
  await captureScreen(patientPage, 'plans-empty');
  const adminPage = await openApp(await api.signInAs('admin'));
  await hidePlans(adminPage);
  await openScreen(adminPage, 'AdminPlans');
  await captureScreen(adminPage, 'admin-plans-empty');
});

test('answering a home request', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api);
  const { id } = await requestHomeVisit(api, patient, doctor);
  const doctorPage = await openApp(doctor);
  await openScreen(doctorPage, 'AppointmentDetail', { appointmentId: id });
  await captureScreen(doctorPage, 'home-visit-unanswered');
  await getButton(doctorPage, 'Decline').click();
  await captureScreen(doctorPage, 'home-visit-decline');
  await getButton(doctorPage, 'Close').click();
  await getButton(doctorPage, 'Choose a time').click();
  await doctorPage.getByRole('radio', { name: '5:30 pm' }).click();
  await captureScreen(doctorPage, 'home-visit-accept');
  await getButton(doctorPage, 'Accept request').click();

  const page = await openApp(patient);
  await getButton(page, 'Pay Rs 25,000').waitFor();
  await captureScreen(page, 'home-patient-payment-due');
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });
  await captureScreen(page, 'home-visit-payment-due');
});

test('a declined home request', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api);
  const { id } = await requestHomeVisit(api, patient, doctor);
  await doctor.post(`/home-visits/${id}/decline`);
  const page = await openApp(patient);
  await openScreen(page, 'AppointmentDetail', { appointmentId: id });
  await captureScreen(page, 'home-visit-declined');
});

test("an admin's plans and subscriptions", async ({ api, openApp }) => {
  const patient = await api.createPatient({ name: 'Sahibzada Noor-ul-Hassan Gillani' });
  await buyPlan(api, patient);
  const page = await openApp(await api.signInAs('admin'));
  await openScreen(page, 'AdminPlans');
  await captureScreen(page, 'admin-plans');
  await page.getByRole('button', { name: 'Premium Monthly' }).click();
  await captureScreen(page, 'admin-plan-editor');
  await openScreen(page, 'AdminSubscriptions');
  await captureScreen(page, 'admin-subscriptions');
  await page.getByRole('button', { name: patient.user.name }).click();
  await captureScreen(page, 'admin-subscription-sheet');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await captureScreen(page, 'admin-subscriptions-empty');
});
