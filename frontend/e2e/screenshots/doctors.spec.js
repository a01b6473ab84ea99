const { createLongNamedParticipants } = require('../../dev/testData/appointments');
const { createVerifiedProfessional } = require('../../dev/testData/professionals');
const { fillField, getButton, getText, openScreen, selectOption } = require('../support/actions');
const { test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');

test('doctor search', async ({ api, openApp }) => {
  const { patient } = await createLongNamedParticipants(api, { specialty: 'endocrinology' });
  const page = await openApp(patient);
  await openScreen(page, 'DoctorSearch', { specialty: 'endocrinology' });
  await page.getByRole('button', { name: /m, book Dr. Syeda/ }).waitFor();
  await captureScreen(page, 'doctors-search');
  await getButton(page, 'Sort by, Top rated').click();
  await captureScreen(page, 'doctors-sort');
  await getButton(page, 'Close').click();
  await getButton(page, 'Filters').click();
  await selectOption(page, 'Visit type', 'At home');
  await captureScreen(page, 'doctors-filters');
  await getButton(page, 'Show doctors').click();
  await captureScreen(page, 'doctors-search-home');
  await fillField(page, 'Name or specialty', 'Nobody');
  await getText(page, 'No doctors match').waitFor();
  await captureScreen(page, 'doctors-search-empty');
});

test('doctor profile', async ({ api, openApp }) => {
  const { patient, doctor } = await createLongNamedParticipants(api, { hours: [] });
  const page = await openApp(patient);
  await openScreen(page, 'DoctorProfile', { doctorId: doctor.user.id });
  await page.getByText('no open times').waitFor();
  await captureScreen(page, 'doctors-profile-new');
  await openScreen(page, 'DoctorProfile', { doctorId: (await api.signInAs('doctor')).user.id });
  await page.getByText('Only patients who completed').waitFor();
  await captureScreen(page, 'doctors-profile');
  await page.getByText('Only patients who completed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'doctors-profile-ratings');
});

test('profile editor', async ({ api, openApp }) => {
  const page = await openApp(await api.signInAs('doctor'));
  await openScreen(page, 'DoctorProfileEditor');
  await captureScreen(page, 'doctors-editor');

  const newDoctorPage = await openApp(await createVerifiedProfessional(api, 'doctor'));
  await getButton(newDoctorPage, 'Complete your profile').click();
  await getButton(newDoctorPage, 'Save').click();
  await captureScreen(newDoctorPage, 'doctors-editor-errors');
});
