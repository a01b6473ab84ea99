import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Readable by a background task while the phone is locked, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getMarkerKey = (key) => `secureStoreMarker:${key}`;

/**
 * iOS keeps Keychain items when the app is deleted, so a new install would open the previous user's
 * session. An item counts only with its marker in AsyncStorage, which is deleted with the app.
 */
export const secureStore = {
  async getItem(key) {
    const hasMarker = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return hasMarker ? SecureStore.getItemAsync(key, OPTIONS) : null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
