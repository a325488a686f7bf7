import { spawnSync } from 'node:child_process';

function runScript(script, env) {
  return spawnSync(process.execPath, ['--print', script], {
    cwd: __dirname,
    env,
    encoding: 'utf8',
  });
}

const loadMetroConfig = (nodeEnv, apiUrl) =>
  runScript("require('./metro.config').cacheVersion", {
    NODE_ENV: nodeEnv,
    EXPO_PUBLIC_API_URL: apiUrl,
  });

it.each([undefined, 'http://api.lahor.example', 'https://'])(
  'fails a production build with the API URL %s',
  (apiUrl) => {
    expect(loadMetroConfig('production', apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('requires an https:// URL in EXPO_PUBLIC_API_URL'),
    });
  },
);

it('starts a development build without an API URL', () => {
  expect(loadMetroConfig('development').status).toBe(0);
});

it("keys Metro's cache by the API URL", () => {
  expect(loadMetroConfig('production', 'https://api.lahor.example').stdout).toContain(
    'https://api.lahor.example',
  );
});

describe('the runtime configuration', () => {
  let extra;
  beforeAll(() => {
    const script = "JSON.stringify(require('expo/config').getConfig(process.cwd()).exp.extra)";
    extra = JSON.parse(runScript(script, { GOOGLE_MAPS_ANDROID_KEY: 'android-key' }).stdout);
  });

  it('records which platform has a Maps key', () => {
    expect(extra.hasMapsKey).toEqual({ ios: false, android: true });
  });

  it("disables the router's developer route", () => {
    expect(extra.router.sitemap).toBe(false);
  });
});
