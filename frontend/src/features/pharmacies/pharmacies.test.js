import { screen } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { fillField, pressButton } from '@test/actions';
import { api, openScreen, renderApp } from '@test/renderApp';

import { createPharmacist } from '../../../dev/testData/professionals';

test('saves the opening hours', async () => {
  const pharmacist = await createPharmacist(api);
  await renderApp(pharmacist);
  await openScreen(ROUTES.PHARMACY_PROFILE_EDITOR);

  await fillField('Opening hours', ' Open 24 hours ');
  await pressButton('Save');
  await screen.findByText('Profile saved');

  expect((await pharmacist.get('/me/pharmacy-profile')).openingHours).toBe('Open 24 hours');
});
