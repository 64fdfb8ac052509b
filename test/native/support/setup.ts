import { readFileSync } from 'node:fs';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { Skia } from '@shopify/react-native-skia';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Image } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../../app/app.config').default,
  },
}));

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));

// A cover is measured before it flips.
nativeMethods.measureInWindow.mockImplementation((callback) =>
  callback(0, 0, 88, 132),
);

// Jest replaces assets with stubs. With drawn covers, Skia loads only fonts.
const fontBytes = readFileSync(
  require.resolve('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
);
Image.resolveAssetSource = () => ({ uri: 'font.ttf' });
Skia.Data.fromURI = async () => Skia.Data.fromBytes(Uint8Array.from(fontBytes));

// The query cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// The native network modules do not exist under Jest.
globalThis.fetch = globalThis.nodeFetch;
globalThis.WebSocket = globalThis.NodeWebSocket;

configure({ asyncUtilTimeout: 20_000 });
