import { Linking } from 'react-native';

import { i18n } from '@/i18n';

import { showToast } from './toasts';

export function isWebLink(text) {
  return /^https?:\/\/[^\s/]\S*$/i.test(text);
}

/** Opens an http or https address in the browser. Any other scheme is ignored. */
export async function openWebLink(url) {
  if (!isWebLink(url)) return;
  try {
    // Android matches a scheme only in lower case.
    await Linking.openURL(url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));
  } catch {
    showToast(i18n.t('errors:link_not_opened'), 'danger');
  }
}
