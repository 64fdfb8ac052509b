import { readFileSync } from 'node:fs';
import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { Skia } from '@shopify/react-native-skia';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Image } from 'react-native';

// Jest lets a module factory use only variables whose names start with "mock".
const mockEvents = DeviceEventEmitter;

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
  addNetworkStateListener: (listener) =>
    mockEvents.addListener('networkState', listener),
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  addEventListener: (type, listener) => mockEvents.addListener(type, listener),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(() => [{ granted: true }]),
}));

jest.mock(
  'expo-secure-store',
  () => jest.requireActual('./phone-modules').secureStoreModule,
);
jest.mock(
  'expo-sqlite',
  () => jest.requireActual('./phone-modules').sqliteModule,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  mockEvents.addListener(`appState:${type}`, listener);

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

// The real server's replies arrive between a test's steps, outside any act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 15;

configure({ asyncUtilTimeout: 20_000 });
