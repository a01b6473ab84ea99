import { setIsConnected } from '@react-native-community/netinfo';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ROUTES } from '@/navigation/routes';
import { apiClient } from '@/services/apiClient';
import { fillField, pressButton } from '@test/actions';
import { setAirplaneMode } from '@test/connection';
import { api, openScreen, renderApp } from '@test/renderApp';

async function openAsAdmin(routeName, params) {
  await renderApp(await api.signInAs('admin'));
  await openScreen(routeName, params);
}

test('the overview shows when the next deletion is due', async () => {
  await renderApp(await api.signInAs('admin'));

  expect(await screen.findByText(/^Due in \d days$/)).toBeOnTheScreen();
});

test("the overview's charts have a text alternative", async () => {
  await renderApp(await api.signInAs('admin'));

  expect(await screen.findByLabelText(/^Appointments per day\. Today: /)).toBeOnTheScreen();
});

test('the user search finds an account by its email', async () => {
  await openAsAdmin(ROUTES.TABS, { screen: ROUTES.ADMIN_USERS });

  await fillField('Name, email or mobile', ' MEHWISH@example.com');

  await waitFor(() => expect(screen.getByText(/@example\.com/)).toHaveTextContent(/mehwish@/));
});

test("a professional's account opens their licence", async () => {
  const { user } = await api.signInAs('doctor');
  await openAsAdmin(ROUTES.ADMIN_USER_DETAIL, { userId: user.id });

  await pressButton('Review licence');

  expect(await screen.findByText('Licence approved')).toBeOnTheScreen();
});

test('a suspension needs a reason', async () => {
  const { user } = await api.createPatient();
  await openAsAdmin(ROUTES.ADMIN_USER_DETAIL, { userId: user.id });

  await pressButton('Suspend account');
  await pressButton('Suspend');

  expect(await screen.findByText("This can't be left empty")).toBeOnTheScreen();
});

describe('when the connection drops just after a suspension succeeds', () => {
  let interceptorId;

  beforeEach(async () => {
    interceptorId = apiClient.interceptors.response.use((response) => {
      if (response.config.url.endsWith('/suspend')) setIsConnected(false);
      return response;
    });
    const { user } = await api.createPatient();
    await openAsAdmin(ROUTES.ADMIN_USER_DETAIL, { userId: user.id });
    await pressButton('Suspend account');
    await fillField('Reason', 'Shared their account');
    await pressButton('Suspend');
    await screen.findByText('Account suspended');
  });

  afterEach(() => apiClient.interceptors.response.eject(interceptorId));

  test('the sheet closes', async () => {
    await waitFor(() => expect(screen.queryByText('Suspend this account?')).not.toBeOnTheScreen());
  });

  test('the account offers a restore after reconnection', async () => {
    await setAirplaneMode(false);

    expect(await screen.findByRole('button', { name: 'Restore account' })).toBeOnTheScreen();
  });
});

test('a new admin needs a password of 8 characters', async () => {
  await openAsAdmin(ROUTES.ADMIN_CREATE);

  await pressButton('Create admin');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('the audit log shows the reason for a suspension', async () => {
  await openAsAdmin(ROUTES.TABS, { screen: ROUTES.AUDIT_LOG, params: { action: 'suspend' } });

  expect(
    await screen.findByText('Reason: Repeated abusive messages to a pharmacy'),
  ).toBeOnTheScreen();
});

test('the audit log keeps its filter while another tab is open', async () => {
  await openAsAdmin(ROUTES.TABS, { screen: ROUTES.AUDIT_LOG, params: { action: 'refund' } });
  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Audit' }));

  expect(await screen.findByRole('button', { name: 'Refunded' })).toBeOnTheScreen();
});

test('the failing tasks screen says when nothing is failing', async () => {
  await openAsAdmin(ROUTES.ADMIN_FAILING_JOBS);

  expect(await screen.findByText('Nothing is failing')).toBeOnTheScreen();
});

test('the refund of a reported visit asks for a reason', async () => {
  await openAsAdmin(ROUTES.ADMIN_REPORTED_APPOINTMENTS);

  await pressButton('Refund');

  expect(await screen.findByLabelText('Reason')).toBeOnTheScreen();
});
