import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/**
 * Returns EXPO_PUBLIC_API_URL, which a release build always has. Without it the server runs beside
 * the bundler, on `bundlerHost` (host:port).
 */
export function resolveApiUrl(bundlerHost = Constants.expoConfig?.hostUri): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/$/, '');
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL is not set and no bundler host is known.');
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
