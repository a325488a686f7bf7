import { openURL } from 'expo-linking';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/store/toast';

export function isHttpsUrl(url: string): boolean {
  return url.startsWith('https://');
}

/** Opens an HTTPS `url` in the browser. Any other scheme, or a failure, shows a toast. */
export function openHttpsLink(url: string): void {
  const reportFailure = (): void => showToast(i18n.t('linkNotOpened', { ns: 'settings' }));
  if (isHttpsUrl(url)) openURL(url).catch(reportFailure);
  else reportFailure();
}
