import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  reloadAppAsync.mockClear();
});

test.each([true, false])("sets isRtl to %p whatever the phone's language", async (isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await layoutDirection.applyDirection(isRtl);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});

test('does not reload for the current direction', async () => {
  await layoutDirection.applyDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('reloads once for a new direction, even when the reload does not apply it', async () => {
  await layoutDirection.applyDirection(true);
  await layoutDirection.applyDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
