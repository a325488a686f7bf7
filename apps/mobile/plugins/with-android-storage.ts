import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage's default of 6 MB is too small for ten years of diary entries. */
const DATABASE_SIZE_MB = '50';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');

// From Android 12, `allowBackup="false"` does not stop a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return mod;
    },
  ]);

const withRulesReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return mod;
  });

/** Keeps device storage out of backups and transfers, and raises its size limit. */
const withAndroidStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withRulesReference, withDatabaseSize]);

export default withAndroidStorage;
