import { Linking } from 'react-native';

import { i18n } from '@/i18n';

import { getAdapters } from './adapters';
import { showToast } from './toasts';

export function isWebLink(text) {
  return /^https?:\/\/[^\s/]\S*$/i.test(text);
}

async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast(i18n.t('errors:link_not_opened'), 'danger');
  }
}

/** Opens an http or https address in the browser. Any other scheme is ignored. */
export async function openWebLink(url) {
  // Android matches a scheme only in lower case.
  if (isWebLink(url)) await openLink(url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));
}

export function openSupportEmail() {
  return openLink(`mailto:${getAdapters().supportEmail}`);
}
