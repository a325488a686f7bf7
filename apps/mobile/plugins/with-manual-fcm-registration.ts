import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Stops Firebase from registering the phone with Google before the user turns on an alert. */
const withManualFcmRegistration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const flag of DISABLED_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return mod;
  });

export default withManualFcmRegistration;
