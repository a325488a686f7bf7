import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MIN_FETCH_INTERVAL_MINUTES, WIDGET_NAMES } from '@/adapters/widgets/widget-publisher';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lahor-prebuild-'));

const resolveOutput = (filePath) => path.join(outputDirectory, filePath);
const readOutput = (filePath) =>
  readFileSync(resolveOutput(filePath), 'utf8').replace(/>\s+</g, '><');
const readManifest = () => readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
const readProvider = (name) =>
  readOutput(`${ANDROID_MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
const readInfoPlist = () => readOutput('ios/Lahor/Info.plist');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

beforeAll(() => {
  for (const fileName of PROJECT_FILES) {
    cpSync(path.join(__dirname, '..', fileName), resolveOutput(fileName), { recursive: true });
  }
  const expoDirectory = path.dirname(require.resolve('expo/package.json'));
  symlinkSync(path.dirname(expoDirectory), resolveOutput('node_modules'), 'junction');
  writeFileSync(resolveOutput('google-services.json'), '{}');
  execFileSync(
    process.execPath,
    [path.join(expoDirectory, 'bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: outputDirectory,
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        GOOGLE_MAPS_ANDROID_KEY: 'android-key',
        GOOGLE_MAPS_IOS_KEY: 'ios-key',
        GOOGLE_SERVICES_FILE: './google-services.json',
      },
    },
  );
}, 300_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android project', () => {
  it.each(WIDGET_NAMES)('has a receiver and a provider class for %s', (name) => {
    expect(readManifest()).toContain(`<receiver android:name=".widget.${name}"`);
    expect(readOutput(`${ANDROID_MAIN}/java/hr/lahor/app/widget/${name}.java`)).toContain(
      `class ${name} extends RNWidgetProvider`,
    );
  });

  it.each(WIDGET_NAMES)('updates %s at a period above the fetch limit', (name) => {
    const [periodMs] = listMatches(readProvider(name), /updatePeriodMillis="(\d+)"/g);
    expect(Number(periodMs)).toBeGreaterThan(MIN_FETCH_INTERVAL_MINUTES * 60_000);
  });

  it.each([
    ['values', 'Air quality'],
    ['values-b+hr', 'Kvaliteta zraka'],
  ])('has the widget picker text in %s', (directory, expectedLabel) => {
    expect(readOutput(`${ANDROID_MAIN}/res/${directory}/strings.xml`)).toContain(expectedLabel);
  });

  it.each(WIDGET_NAMES)('has the picker preview of %s in both languages', (name) => {
    const [drawableName] = listMatches(readProvider(name), /previewImage="@drawable\/(\w+)"/g);
    const hasPreview = (directory) =>
      existsSync(resolveOutput(`${ANDROID_MAIN}/res/${directory}/${drawableName}.png`));
    expect(['drawable', 'drawable-b+hr'].map(hasPreview)).toEqual([true, true]);
  });

  it('disables backup and references the extraction rules', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', (section) => {
    const rules = readOutput(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
    const [sectionRules] = listMatches(rules, new RegExp(`<${section}>(.*)</${section}>`, 'g'));
    expect(listMatches(sectionRules, /<exclude domain="(\w+)" path="\."/g)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('raises the database limit to 50 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=50$/m);
  });

  it('declares only the permissions that the app uses', () => {
    expect(
      listMatches(readManifest(), /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g),
    ).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
  });

  it.each(['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes the library permission %s',
    (name) => {
      expect(readManifest()).toContain(`"android.permission.${name}" tools:node="remove"`);
    },
  );

  it('includes Firebase without registering at launch', () => {
    expect(existsSync(resolveOutput('android/app/google-services.json'))).toBe(true);
    expect(readManifest()).toContain(
      '"firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });

  it('has the Maps key', () => {
    expect(readManifest()).toContain('geo.API_KEY" android:value="android-key"');
  });
});

describe('iOS project', () => {
  it.each(WIDGET_NAMES)('has %s in both sizes in the widget extension', (name) => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    expect(readOutput(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium])',
    );
  });

  it.each(['Lahor', 'ExpoWidgetsTarget'])('puts the target %s in the app group', (target) => {
    expect(readOutput(`ios/${target}/${target}.entitlements`)).toContain('group.hr.lahor.app');
  });

  it.each(['Lahor', 'ExpoWidgetsTarget'])('gives the target %s a privacy manifest', (target) => {
    expect(readOutput(`ios/${target}/PrivacyInfo.xcprivacy`)).toContain(
      '<key>NSPrivacyTracking</key><false/>',
    );
  });

  it('bundles the Croatian widget gallery text', () => {
    const { strings } = JSON.parse(readOutput('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
    expect(strings['Air quality'].localizations.hr.stringUnit.value).toBe('Kvaliteta zraka');
    expect(readOutput('ios/Lahor.xcodeproj/project.pbxproj')).toContain(
      '/* Localizable.xcstrings in Resources */,',
    );
  });

  it('permits the background refresh task', () => {
    expect(readInfoPlist()).toContain(
      '<string>com.expo.modules.backgroundtask.processing</string>',
    );
  });

  it('excludes storage from iCloud backup', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('asks only for approximate location while in use', () => {
    expect(listMatches(readInfoPlist(), /<key>(NSLocation\w+)</g)).toEqual([
      'NSLocationDefaultAccuracyReduced',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each([
    ['en', 'Lahor uses your location'],
    ['hr', 'Lahor koristi vašu lokaciju'],
  ])('explains the location permission in %s', (language, expectedText) => {
    expect(readOutput(`ios/Lahor/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      expectedText,
    );
  });

  it('has the Maps key', () => {
    expect(readOutput('ios/Lahor/AppDelegate.swift')).toContain('provideAPIKey("ios-key")');
  });
});
