const { createUnclaimedPatient } = require('../../dev/testData/patients');
const { chooseRadio, getButton, getText, openScreen, openTab } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { enterClaimCode, fillDemographics } = require('../support/patients');

test('a birth date does not move when it is saved three times in Toronto', async ({
  api,
  openApp,
}) => {
  const account = await api.createPatient({ dob: '1990-03-01' });
  const page = await openApp(account, { timezoneId: 'America/Toronto' });
  await openScreen(page, 'Family');

  for (const bloodGroup of ['A+', 'B+', 'O+']) {
    await getButton(page, /^Amna Riaz/).click();
    await getButton(page, 'Date of birth, 1 Mar 1990').waitFor();
    await chooseRadio(page, bloodGroup);
    await getButton(page, 'Save').click();
    await page.getByRole('button', { name: `Female · ${bloodGroup}` }).waitFor();
  }

  expect((await account.get(`/patients/${account.user.patientId}`)).dob).toBe('1990-03-01');
});

test("merges a doctor's record into an existing profile", async ({ api, openApp }) => {
  const { code } = await createUnclaimedPatient(api, { name: 'Amna R', dob: '1990-04-12' });
  const page = await openApp(await api.createPatient());
  await openScreen(page, 'Family');

  await enterClaimCode(page, code, '1990-04-12');
  await chooseRadio(page, /^Merge into Amna Riaz/);
  await getButton(page, 'Link record').click();

  await getButton(page, 'Add a family member').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Health');
  await chooseRadio(page, 'Allergies');
  await expect(getText(page, 'Aspirin')).toBeVisible();
});

test('a family member added from the profile switcher becomes the active profile', async ({
  api,
  openApp,
}) => {
  const page = await openApp(await api.createPatient());
  await getButton(page, 'Amna Riaz, switch profile').click();
  await getButton(page, 'Add a family member').click();
  await fillDemographics(page, { name: 'Hania Riaz' });

  await getButton(page, 'Save now').click();

  await expect(getButton(page, 'Hania Riaz, switch profile')).toBeVisible();
});

async function deleteProfile(page, name) {
  await openScreen(page, 'Family');
  await getButton(page, new RegExp(`^${name} `)).click();
  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();
  await getText(page, 'Profile deleted').waitFor();
  await getButton(page, 'Add a family member').waitFor();
}

test('deletes a family member that was added by mistake', async ({ api, openApp }) => {
  const account = await api.createPatient();
  await account.post('/patients', { name: 'Hania Riaz', dob: '2020-03-01', sex: 'female' });
  const page = await openApp(account);

  await deleteProfile(page, 'Hania Riaz');

  await expect(getText(page, 'Hania Riaz')).toBeHidden();
});

for (const [deletedName, expectedName] of [
  ['Hania Riaz', 'Amna Riaz'],
  ['Bilal Riaz', 'Hania Riaz'],
]) {
  test(`with Hania Riaz active, deleting ${deletedName} leaves ${expectedName} active`, async ({
    api,
    openApp,
  }) => {
    const account = await api.createPatient();
    await account.post('/patients', { name: 'Hania Riaz', dob: '2020-03-01', sex: 'female' });
    await account.post('/patients', { name: 'Bilal Riaz', dob: '2018-06-01', sex: 'male' });
    const page = await openApp(account);
    await getButton(page, 'Amna Riaz, switch profile').click();
    await chooseRadio(page, /^Hania Riaz/);

    await deleteProfile(page, deletedName);
    await getButton(page, 'Back').click();

    await expect(getButton(page, `${expectedName}, switch profile`)).toBeVisible();
  });
}
