/** Settings of this phone. They hold nothing personal, and outlive a sign-out. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { i18n, isRtlLanguage } from '@/i18n';

import { getAdapters } from './adapters';

const STORAGE_KEY = 'preferences';

function getDefaultPreferences() {
  return {
    language: getLocales()[0].languageCode === 'ur' ? 'ur' : 'en',
    /** `system`, `light` or `dark`. */
    theme: 'system',
    /** `F` or `C`. */
    temperatureUnit: 'F',
    /** `mg/dL` or `mmol/L`. */
    glucoseUnit: 'mg/dL',
    /** `ft` (feet and inches) or `cm`. */
    heightUnit: 'ft',
    appointmentReminders: true,
    medicationReminders: true,
    updateReminders: true,
    hasSeenExactAlarmNotice: false,
    dismissedUpdateVersion: null,
  };
}

export const usePreferences = create(getDefaultPreferences);

function applyLayoutDirection() {
  return getAdapters().layoutDirection.applyDirection(isRtlLanguage(i18n.language));
}

/** Reads the stored values without touching the screen, so a background task can call it. */
export async function loadPreferences() {
  const storedPreferences = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  usePreferences.setState({ ...getDefaultPreferences(), ...storedPreferences });
  await i18n.changeLanguage(usePreferences.getState().language);
}

export async function restorePreferences() {
  await loadPreferences();
  getAdapters().appearance.applyTheme(usePreferences.getState().theme);
  await applyLayoutDirection();
}

export async function updatePreferences(changes) {
  if (changes.theme) getAdapters().appearance.applyTheme(changes.theme);
  usePreferences.setState(changes);
  // Stored first, because a change of direction reloads the app.
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState()));
  if (changes.language) {
    await i18n.changeLanguage(changes.language);
    await applyLayoutDirection();
  }
}
