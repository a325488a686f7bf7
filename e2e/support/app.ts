import { API_URL } from './environment';

/**
 * Opens the app at `path`, onboarded in Zagreb unless `preferences` say otherwise. `storage` holds
 * further device storage rows. Both are written once, so `page.reload()` is an app restart.
 */
export async function openApp(page, { path = '/', preferences = {}, storage = {} } = {}) {
  const storedPreferences = {
    installId: crypto.randomUUID(),
    isOnboarded: true,
    cityId: 'zagreb',
    ...preferences,
  };
  await page.addInitScript(
    (rows) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of Object.entries(rows)) localStorage.setItem(key, value);
    },
    { 'preferences/v1': JSON.stringify(storedPreferences), ...storage },
  );
  await page.addInitScript((e2eApiUrl) => void Object.assign(globalThis, { e2eApiUrl }), API_URL);
  await page.goto(path);
}

export const FRESH_INSTALL = { isOnboarded: false, cityId: null };

const matchApiPath = (path) => (url) =>
  url.origin === API_URL && (path === '/*' || url.pathname === path);

/** Passes the server's JSON response for `path` through `transform`, for this page only. */
export function transformResponse(page, path, transform) {
  return page.route(matchApiPath(path), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Answers `path` (`/*` for all) with 503. */
export function failRequests(page, path = '/*') {
  return page.route(matchApiPath(path), (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
}

/** Never answers `path` (`/*` for all). */
export function suspendRequests(page, path = '/*') {
  return page.route(matchApiPath(path), () => undefined);
}

/** Airplane mode from the next page load. The bundle stays reachable, as it is on a phone. */
export async function enableAirplaneMode(page) {
  await page.route(matchApiPath('/*'), (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Returns a list that receives each request of `page` as one line: method, URL, headers and body. */
export function recordRequests(page) {
  const requestLines = [];
  page.on('request', (request) => {
    requestLines.push(
      [request.method(), request.url(), JSON.stringify(request.headers()), request.postData()].join(
        ' ',
      ),
    );
  });
  return requestLines;
}
