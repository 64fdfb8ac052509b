import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';
import { createElement } from 'react';
import { createWebDevices } from './src/devices/web/web-devices';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin;

async function startApp(): Promise<void> {
  // Skia's modules read CanvasKit when they are evaluated.
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
  const { App } = await import('./src/shell/app');
  const devices = createWebDevices();
  registerRootComponent(() => createElement(App, { devices, serverUrl }));
}

startApp().catch((error: unknown) => {
  console.error(error);
  document
    .getElementById('splash')
    ?.replaceChildren(
      "The app couldn't load. Check your connection and reload.",
    );
});
