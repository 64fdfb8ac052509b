import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const TRANSPORT_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * expo-camera links ML Kit, which uploads usage logs. The uploader finds its
 * back end through this manifest service, and has none without it.
 */
export default function removeLogUploader(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      modConfig.modResults,
    );
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== TRANSPORT_SERVICE,
    );
    const attributes = {
      'android:name': TRANSPORT_SERVICE,
      'tools:node': 'remove',
    };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });
}
