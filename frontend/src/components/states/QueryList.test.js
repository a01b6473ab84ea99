import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { QueryList } from './QueryList';

const Tab = createBottomTabNavigator();
const FIRST_ITEM = { id: 'first' };
const ItemRow = jest.fn(() => null);

const buildList = (items) => (
  <QueryList query={{ data: { items } }} renderItem={(item) => <ItemRow item={item} />} />
);
const listRenderedIds = () => ItemRow.mock.calls.map(([{ item }]) => item.id);

function TabWrapper({ children }) {
  return (
    <NavigationContainer>
      <Tab.Navigator screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Visits">{() => children}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>
  );
}

beforeEach(() => {
  render(buildList([FIRST_ITEM]), { wrapper: TabWrapper });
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

test('scrolls to the top when its tab is pressed again', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await userEvent.press(screen.getByText('Visits'));

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});
