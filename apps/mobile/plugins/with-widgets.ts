import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import type { Widget } from 'react-native-android-widget';

import { android as pickerText } from '../locales/en.json';

const WIDGETS = [
  { name: 'AirWidget', id: 'air' },
  { name: 'PollenWidget', id: 'pollen' },
] as const;

/** Above the 30-minute fetch limit, so that alarm jitter does not skip every second fetch. */
const ANDROID_UPDATE_PERIOD_MS = 32 * 60 * 1000;

const androidWidgets = WIDGETS.map(({ name, id }): Widget => ({
  name,
  label: `@string/${id}_widget_label`,
  description: `@string/${id}_widget_description`,
  previewImage: `./assets/${id}-widget-preview-en.png`,
  minWidth: '110dp',
  minHeight: '110dp',
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
}));

const iosWidgets = WIDGETS.map(({ name, id }) => ({
  name,
  displayName: pickerText[`${id}_widget_label`],
  description: pickerText[`${id}_widget_description`],
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
}));

/** Expo's `locales` option writes only translations; Android also requires default values. */
const withDefaultPickerText: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(pickerText).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** Overrides, for Croatian, the drawables that the library creates from `previewImage`. */
const withCroatianPreviews: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-b+hr');
      await mkdir(outputDirectory, { recursive: true });
      for (const { name, id } of WIDGETS) {
        await copyFile(
          path.join(projectRoot, `assets/${id}-widget-preview-hr.png`),
          path.join(outputDirectory, `${name.toLowerCase()}_preview.png`),
        );
      }
      return mod;
    },
  ]);

/** Declares the air and pollen widgets on both platforms. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withDefaultPickerText,
    withCroatianPreviews,
    [
      'react-native-android-widget',
      {
        widgets: androidWidgets,
        fonts: [require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')],
      },
    ],
    [
      'expo-widgets',
      {
        widgets: iosWidgets,
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
      },
    ],
  ]);

export default withWidgets;
