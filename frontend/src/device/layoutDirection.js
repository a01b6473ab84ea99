import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const REQUESTED_DIRECTION_KEY = 'requestedLayoutDirection';

export const layoutDirection = {
  /** React Native reads the direction at startup, so a change reloads the app. */
  async applyDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);

    // Expo Go resets the direction on every load, so one request causes at most one reload.
    const direction = isRtl ? 'rtl' : 'ltr';
    const wasRequested = (await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction;
    await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    if (I18nManager.isRTL !== isRtl && !wasRequested)
      await reloadAppAsync('The layout direction changed');
  },
};
