import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

const RELEASE_SIGNING =
  /(release \{[^}]*?) *signingConfig signingConfigs\.debug\n/;

/** Expo's template signs release builds with the public debug key. */
export default function removeDebugSigning(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    modConfig.modResults.contents = contents.replace(RELEASE_SIGNING, '$1');
    return modConfig;
  });
}
