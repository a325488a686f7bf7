import type { Language } from '@/i18n/i18n';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  apiUrl: string;
  installId: string;
  language: Language;
}

export function configureHttpClient({ apiUrl, installId, language }: HttpClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Install-Id': installId, 'Accept-Language': language },
  });
}
