import type { ExpoConfig } from 'expo/config';
import { withAppDelegate } from 'expo/config-plugins';

const ANCHOR = '    let delegate = ReactNativeDelegate()';
const EXCLUSION_CODE = `    var storeURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var storeValues = URLResourceValues()
    storeValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storeURL, withIntermediateDirectories: true)
    try? storeURL.setResourceValues(storeValues)

`;

/**
 * expo-sqlite keeps its files in Documents/SQLite, which iOS copies to iCloud.
 * No Expo module sets the exclusion flag, so the app delegate does at launch.
 */
export default function excludeStoreFromBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(EXCLUSION_CODE)) {
      modConfig.modResults.contents = contents.replace(
        ANCHOR,
        EXCLUSION_CODE + ANCHOR,
      );
    }
    return modConfig;
  });
}
