const { createDoctor, createPendingProfessional } = require('../../dev/testData/professionals');
const {
  fillField,
  getButton,
  getText,
  openScreen,
  openTab,
  selectOption,
} = require('../support/actions');
const { attachFile } = require('../support/files');
const { expect, test } = require('../support/fixtures');

const WAITING_TITLE = "We're checking your licence";

test('acceptance check 2: a pending doctor sees only the waiting screen until an admin approves', async ({
  api,
  openApp,
}) => {
  const doctorPage = await openApp(
    await createPendingProfessional(api, 'doctor', { name: 'Yasir Latif' }),
  );
  await expect(getText(doctorPage, WAITING_TITLE)).toBeVisible();
  await expect(doctorPage.getByRole('tab')).toHaveCount(0);

  const adminPage = await openApp(await api.signInAs('admin'));
  await openTab(adminPage, 'Verify');
  await adminPage.getByRole('button', { name: 'Yasir Latif' }).click();
  await expect(adminPage.getByRole('img', { name: 'Licence document' })).toBeVisible();
  await getButton(adminPage, 'Approve').click();
  await getButton(adminPage, 'Approve licence').click();

  await expect(doctorPage.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(getText(doctorPage, WAITING_TITLE)).toBeHidden();
});

test('a new pharmacist sends their licence', async ({ api, openApp }) => {
  const page = await openApp(await api.signUp('pharmacist', 'Asad Mahmood'));

  await fillField(page, 'Licence number', ' dsl-۹۰۲ ');
  await fillField(page, 'Pharmacy name', 'Shifa Chemists');
  await fillField(page, 'Pharmacy address', '8 Mall Road');
  await selectOption(page, 'City', 'Multan');
  await attachFile(page, { buttonName: 'Add your licence' });
  await getButton(page, 'Remove lab-report').waitFor();
  await getButton(page, 'Send for verification').click();

  await expect(getText(page, WAITING_TITLE)).toBeVisible();
  await expect(getText(page, 'DSL-902')).toBeVisible();
});

test('a rejected doctor reads the reason and resubmits', async ({ api, openApp }) => {
  const doctor = await createPendingProfessional(api, 'doctor');
  const doctorPage = await openApp(doctor);
  const adminPage = await openApp(await api.signInAs('admin'));
  await openScreen(adminPage, 'VerificationReview', { userId: doctor.user.id });

  await getButton(adminPage, 'Reject').click();
  await fillField(adminPage, 'Reason', 'The name differs from the document');
  await getButton(adminPage, 'Reject licence').click();
  await expect(getText(doctorPage, 'The name differs from the document')).toBeVisible();
  await getButton(doctorPage, 'Correct and resend').click();
  await fillField(doctorPage, 'Name on the licence', 'Sara Ali Khan');
  await getButton(doctorPage, 'Send for verification').click();

  await expect(getText(doctorPage, WAITING_TITLE)).toBeVisible();
  await expect(getText(doctorPage, 'Dr. Sara Ali Khan')).toBeVisible();
});

test('changing a verified licence returns to the waiting screen', async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api));
  await openScreen(page, 'VerificationForm');

  await fillField(page, 'Licence number', '55555-S');
  await getButton(page, 'Send for verification').click();
  await getButton(page, 'Pause and send').click();

  await expect(getText(page, WAITING_TITLE)).toBeVisible();
});

test("a verified doctor's new name is saved with the licence", async ({ api, openApp }) => {
  const page = await openApp(await createDoctor(api));
  await openScreen(page, 'VerificationForm');
  const submission = page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().endsWith('/me/verification'),
  );

  await fillField(page, 'Name on the licence', 'Sara Ali Khan');
  await getButton(page, 'Send for verification').click();
  await getButton(page, 'Pause and send').click();

  expect((await submission).postDataJSON().name).toBe('Sara Ali Khan');
  await expect(getText(page, 'Dr. Sara Ali Khan')).toBeVisible();
});
