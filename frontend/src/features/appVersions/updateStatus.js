import { compare, validate } from 'compare-versions';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function getInstalledVersion() {
  return Constants.expoConfig?.version;
}

/** False when either version is unknown or malformed. */
export function isVersionBelow(version, otherVersion) {
  return validate(version) && validate(otherVersion) && compare(version, otherVersion, '<');
}

/**
 * `published` is undefined while the request is pending or has failed, which blocks nothing.
 * @param {import('@/services/apiTypes').AppVersion} [published]
 * @returns {'required' | 'available' | 'current'}
 */
export function getUpdateStatus(installedVersion, published) {
  if (isVersionBelow(installedVersion, published?.minRequired)) return 'required';
  return isVersionBelow(installedVersion, published?.latest) ? 'available' : 'current';
}

export function getStoreUrl(published) {
  return Platform.OS === 'ios' ? published.iosStoreUrl : published.androidStoreUrl;
}
