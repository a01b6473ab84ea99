import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setInstalledVersion(version) {
  Constants.expoConfig.version = version;
}

async function openEditor() {
  setInstalledVersion('1.0.0');
  await renderApp(await api.signInAs('admin'));
  await openScreen(ROUTES.ADMIN_APP_VERSION);
}

test('a version below the minimum shows only the update screen', async () => {
  setInstalledVersion('0.9.0');

  await renderApp();

  expect(await screen.findByText('Update Nabz to continue')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email')).not.toBeOnTheScreen();
});

test('the editor names a latest version that is below the minimum', async () => {
  await openEditor();

  await fillField('Latest version', '0.9');
  await pressButton('Save');

  const [fieldError] = await screen.findAllByText("The minimum can't be above the latest version");
  expect(fieldError).toBeOnTheScreen();
});

test.each(['2. 0', 'V2'])('raising the minimum to %j asks first', async (typedVersion) => {
  await openEditor();

  await fillField('Minimum version', typedVersion);
  await pressButton('Save');

  expect(await screen.findByText('Block older versions?')).toBeOnTheScreen();
});
