import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeDevices } from './src/devices/native/native-devices';
import { App } from './src/shell/app';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built.');
}

const devices = createNativeDevices();
registerRootComponent(() => createElement(App, { devices, serverUrl }));
