import type { ExpoConfig } from 'expo/config';

/** Everything is stored with the account, only to make the app work. */
const COLLECTED_DATA_TYPES = [
  'CustomerSupport',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Contacts',
  'Name',
  'OtherUserContent',
  'UserID',
];

/** The reasons that the manifests of React Native and the Expo modules declare. */
const REASONS_BY_API = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** Apple's "Contacts" type includes a social graph, here the members whom one follows. */
export default function addPrivacyManifest(config: ExpoConfig): ExpoConfig {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: [
        'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API).map(
      ([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      }),
    ),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
}
