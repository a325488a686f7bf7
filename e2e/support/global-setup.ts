import { expect, request } from '@playwright/test';

import { API_URL, APP_URL } from './environment';

const SETUP_TIMEOUT_MS = 600_000;

/** Builds the bundle and waits for the first ingest, so that no test's timeout includes them. */
export default async function prepareServers() {
  const client = await request.newContext({ timeout: SETUP_TIMEOUT_MS });
  const html = await (await client.get(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
  await expect(await client.get(APP_URL + bundlePath.replaceAll('&amp;', '&'))).toBeOK();

  await expect(async () => {
    const { feeds } = await (await client.get(`${API_URL}/status`)).json();
    expect(Object.values(feeds).map((feed) => feed.lastSuccessAt)).not.toContain(null);
  }).toPass({ timeout: SETUP_TIMEOUT_MS });
  await client.dispose();
}
