import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/services/navigationRef';
import { queryClient } from '@/services/queryClient';
import { api, renderApp } from '@test/renderApp';

import { ROUTES } from './routes';
import { AUDIENCES, createScreenData, listScreens } from '../../dev/screenTable';

const AUDIENCE_TIMEOUT_MS = 300_000;

let screenData;

beforeAll(async () => {
  screenData = await createScreenData(api);
});

function describeCurrentScreen() {
  const queries = queryClient.getQueryCache().findAll({ type: 'active' });
  return {
    name: navigationRef.getCurrentRoute().name,
    isLoading: queryClient.isFetching() > 0 || screen.queryAllByLabelText('Loading').length > 0,
    failedQueryKeys: queries.filter(({ state }) => state.error).map(({ queryKey }) => queryKey),
  };
}

test('the screen table lists every route', () => {
  const screens = AUDIENCES.flatMap((audience) => listScreens(audience, screenData.params));

  expect(new Set([ROUTES.TABS, ...screens.map(({ name }) => name)])).toEqual(
    new Set(Object.values(ROUTES)),
  );
});

test.each(AUDIENCES)(
  'renders every %s screen to its loaded state',
  async (audience) => {
    await renderApp(screenData.accounts[audience]);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    for (const { name, state } of listScreens(audience, screenData.params)) {
      await act(async () => navigationRef.resetRoot(state));

      await waitFor(() =>
        expect(describeCurrentScreen()).toEqual({ name, isLoading: false, failedQueryKeys: [] }),
      );
    }
  },
  AUDIENCE_TIMEOUT_MS,
);
