import { render, screen } from '@testing-library/react-native';

import { QueryList } from './QueryList';

const FIRST_ITEM = { id: 'first' };
const ItemRow = jest.fn(() => null);

const buildList = (items) => (
  <QueryList query={{ data: { items } }} renderItem={(item) => <ItemRow item={item} />} />
);
const listRenderedIds = () => ItemRow.mock.calls.map(([{ item }]) => item.id);

beforeEach(() => {
  render(buildList([FIRST_ITEM]));
  ItemRow.mockClear();
});

test('does not render a loaded row again when a page is added', () => {
  screen.rerender(buildList([FIRST_ITEM, { id: 'second' }]));

  expect(listRenderedIds()).not.toContain('first');
});

test('renders a row again when its item changes', () => {
  screen.rerender(buildList([{ ...FIRST_ITEM, status: 'cancelled' }]));

  expect(listRenderedIds()).toEqual(['first']);
});
