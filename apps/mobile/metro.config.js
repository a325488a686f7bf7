const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const isHttpsUrl = apiUrl.startsWith('https://') && URL.canParse(apiUrl);

// Every release build, from Gradle, Xcode or `expo export`, bundles through this file.
if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
  throw new Error(
    `A production build requires an https:// URL in EXPO_PUBLIC_API_URL, received "${apiUrl}".`,
  );
}

const config = getDefaultConfig(__dirname);

// Babel inlines the URL, and Metro's cache key does not include environment variables.
config.cacheVersion = `${config.cacheVersion}:${apiUrl}`;

module.exports = config;
