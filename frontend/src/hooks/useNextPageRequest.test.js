import { act, renderHook } from '@testing-library/react-native';

import { useNextPageRequest } from './useNextPageRequest';

const fetchNextPage = jest.fn();
const IDLE = { data: { items: ['first'] }, hasNextPage: true, fetchStatus: 'idle', fetchNextPage };
const FETCHING = { ...IDLE, fetchStatus: 'fetching' };

/** Requests a page in the first state, and then renders the later ones. */
function requestPage(initialQuery, ...laterQueries) {
  const { result, rerender } = renderHook(useNextPageRequest, { initialProps: initialQuery });
  act(() => result.current());
  laterQueries.forEach((query) => rerender(query));
}

beforeEach(() => fetchNextPage.mockClear());

test('does not interrupt a refetch', () => {
  requestPage(FETCHING);

  expect(fetchNextPage).not.toHaveBeenCalled();
});

test('fetches the page after a refetch has finished', () => {
  requestPage(FETCHING, IDLE);

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('fetches the page again when a refetch has cancelled it', () => {
  requestPage(IDLE, FETCHING, IDLE);

  expect(fetchNextPage).toHaveBeenCalledTimes(2);
});

test('fetches one page for one request', () => {
  requestPage(IDLE, FETCHING, { ...IDLE, data: { items: ['first', 'second'] } });

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('does not retry a failed page', () => {
  requestPage(IDLE, FETCHING, { ...IDLE, isFetchNextPageError: true });

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
